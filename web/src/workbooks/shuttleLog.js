import { toKoreaTime } from '@madang/domain/dates';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { buildSheet, defineColumns } from './workbook.js';

const formatTime = (instant) => instant && toKoreaTime(instant);

/** Returns a sheet of the runs with their safety checks, and a sheet of their riders. */
export const buildShuttleLogSheets = ({ shuttleRuns, rideEvents }, { t }) => {
    const ridesByRunId = groupBy(sortBy(rideEvents, 'stopOrder', 'studentName'), 'runId');
    const runs = sortBy(shuttleRuns, 'startedAt').map((run) => ({
        run,
        rides: ridesByRunId[run.id] ?? [],
    }));
    const riders = runs.flatMap(({ run, rides }) => rides.map((ride) => ({ run, ride })));

    const formatCheck = (isChecked) =>
        t(`workbooks.shuttle.${isChecked ? 'checked' : 'unchecked'}`);
    const sharedGetters = {
        date: ({ run }) => run.date,
        route: ({ run }) => run.routeName,
        direction: ({ run }) => t(`workbooks.shuttle.directions.${run.direction}`),
        startTime: ({ run }) => formatTime(run.startedAt),
    };
    const runColumns = defineColumns(t, 'workbooks.columns', {
        ...sharedGetters,
        endTime: ({ run }) => formatTime(run.endedAt),
        driver: ({ run }) => run.driverName,
        attendant: ({ run }) => run.attendantName,
        seatBeltCheck: ({ run }) => formatCheck(run.hasCheckedSeatBelts),
        vehicleCheck: ({ run }) => formatCheck(run.isVehicleEmpty),
        riderCount: ({ rides }) => rides.filter(({ boardedAt }) => boardedAt).length,
    });
    const riderColumns = defineColumns(t, 'workbooks.columns', {
        ...sharedGetters,
        student: ({ ride }) => ride.studentName,
        stop: ({ ride }) => ride.stopLabel,
        status: ({ ride }) => t(`workbooks.shuttle.states.${ride.state}`),
        boardingTime: ({ ride }) => formatTime(ride.boardedAt),
        dropOffTime: ({ ride }) => formatTime(ride.droppedOffAt),
    });

    return [
        buildSheet(t('workbooks.shuttle.runs'), runColumns, runs),
        buildSheet(t('workbooks.shuttle.riders'), riderColumns, riders),
    ];
};
