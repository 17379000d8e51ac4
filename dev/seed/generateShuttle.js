import { listExpectedRows } from '@madang/domain/attendance/roster';
import { combineDateAndTime, listDates, MINUTE_MS, toInstant } from '@madang/domain/dates';
import { createRideEvent } from '@madang/domain/shuttle/rideEvent';
import { groupRidersByClassTime } from '@madang/domain/shuttle/riderGroups';
import { getRideChanges } from '@madang/domain/shuttle/rides';
import { findStudentStop } from '@madang/domain/shuttle/stops';
import range from 'lodash/range.js';

const STUDENTS_PER_ROUTE = 30;
const STOP_LABELS = [
    ['단풍마을 정문', '강변초등학교', '중앙도서관'],
    ['햇살아파트 2단지', '새솔초등학교', '호수공원 입구'],
];
const DRIVER_NAMES = ['박정수', '이만호'];

export const generateRoutes = ({ academyId, studentCount }) =>
    range(Math.ceil(studentCount / STUDENTS_PER_ROUTE)).map((index) => ({
        id: `${academyId}-route-${index}`,
        academyId,
        name: `${index + 1}호차`,
        stops: STOP_LABELS[index % STOP_LABELS.length].map((label, order) => ({
            id: `${academyId}-stop-${index}-${order}`,
            label,
            order,
        })),
    }));

/** A running run has picked up the riders up to the first student's stop. An ended one is complete. */
const generateRun = (context, { route, date, riders, startMs, isRunning }) => {
    const { academyId, random, instructors, students } = context;
    const [{ authUserId: attendantId, name: attendantName }] = instructors;
    const getInstant = (minuteCount) => toInstant(startMs + minuteCount * MINUTE_MS);
    const run = {
        id: `${route.id}-${date}`,
        academyId,
        routeId: route.id,
        routeName: route.name,
        date,
        direction: 'toAcademy',
        status: isRunning ? 'running' : 'ended',
        startedBy: attendantId,
        attendantId,
        attendantName,
        driverName: random.drawItem(DRIVER_NAMES),
        hasCheckedSeatBelts: true,
        isVehicleEmpty: !isRunning,
        startedAt: getInstant(0),
        endedAt: isRunning ? null : getInstant(24),
    };

    const applyStep = (rideEvent, state, minuteCount) => ({
        ...rideEvent,
        ...getRideChanges(rideEvent, { state, at: getInstant(minuteCount), by: attendantId }),
    });
    const rideEvents = riders.map((student) => {
        const stop = findStudentStop(route, student, run.direction);
        const waiting = createRideEvent({
            id: `${run.id}_${student.id}`,
            run,
            student,
            stop,
            at: run.startedAt,
        });
        const onBoard = applyStep(waiting, 'onBoard', 4 + stop.order * 3);
        if (!isRunning) {
            return applyStep(onBoard, 'droppedOff', 20);
        }
        return stop.order <= findStudentStop(route, students[0], run.direction).order
            ? onBoard
            : waiting;
    });
    return { run, rideEvents };
};

/** Returns a run of the first route on each day. Today's is running, with the first student on board. */
export const generateRuns = (context) => {
    const { nowMs, today, firstDate, classSessions, students, shuttleRoutes } = context;
    const [route] = shuttleRoutes;

    const results = listDates(firstDate, today).flatMap((date) => {
        const rosterRows = listExpectedRows({ date, classSessions, students, cancellations: [] });
        const groups = groupRidersByClassTime({
            route,
            direction: 'toAcademy',
            students,
            rosterRows,
        }).filter(({ time }) => time);
        if (date === today) {
            const riders = groups.flatMap((group) => group.students);
            return generateRun(context, {
                route,
                date,
                riders,
                startMs: nowMs - 11 * MINUTE_MS,
                isRunning: true,
            });
        }
        return groups.slice(0, 1).map(({ time, students: riders }) =>
            generateRun(context, {
                route,
                date,
                riders,
                startMs: Date.parse(combineDateAndTime(date, time)) - 30 * MINUTE_MS,
            }),
        );
    });
    return {
        shuttleRuns: results.map(({ run }) => run),
        rideEvents: results.flatMap(({ rideEvents }) => rideEvents),
    };
};
