import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';

import { isDateInRange, toMinuteOfDay } from '../dates.js';
import { findStudentStop } from './stops.js';

/** A run to the academy is assumed to depart this long before its class starts. */
const PICKUP_LEAD_MINUTES = 30;

/** A child who is reported absent does not ride either, so both kinds of report count. */
export const isReportedNotRiding = (absenceReports, studentId, date) =>
    absenceReports.some((report) => report.studentId === studentId && isDateInRange(date, report));

/**
 * Groups the students of `route` by the time of their classes in `rosterRows`: the first start on
 * the way to the academy, the last end on the way home. Returns `{ direction, time, students }` in
 * order. Students with no class come last, with a null `time`.
 */
export const groupRidersByClassTime = ({ route, direction, students, rosterRows }) => {
    const rowsByStudentId = groupBy(rosterRows, 'studentId');
    const getClassTime = ({ id }) => {
        const rows = rowsByStudentId[id];
        return (
            (direction === 'toAcademy' ? min(map(rows, 'start')) : max(map(rows, 'end'))) ?? null
        );
    };

    const riders = students.filter((student) => findStudentStop(route, student, direction));
    const groups = Object.values(groupBy(sortBy(riders, 'name'), getClassTime));
    return sortBy(
        groups.map((group) => ({ direction, time: getClassTime(group[0]), students: group })),
        'time',
    );
};

const getDepartureMinute = ({ direction, time }) =>
    toMinuteOfDay(time) - (direction === 'toAcademy' ? PICKUP_LEAD_MINUTES : 0);

/** Returns the group whose run would depart nearest to `currentTime`, or undefined. */
export const findNearestGroup = (groups, currentTime) =>
    minBy(
        groups.filter(({ time }) => time !== null),
        (group) => Math.abs(getDepartureMinute(group) - toMinuteOfDay(currentTime)),
    );
