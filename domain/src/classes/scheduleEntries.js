import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';

import { getAttendanceId } from '../attendance/rows.js';
import { getWeekday } from '../dates.js';
import { isEnrolledOnDate } from '../students/enrollments.js';
import { findCancellation } from './occurrences.js';
import { sortByWeeklyOrder } from './timetable.js';

/**
 * Returns a family's classes on `date`, as `{ id, student, classSession, row, cancellation }`.
 * Unlike the roster, it keeps a class that is cancelled or that falls in a leave, with no `row`.
 * A date before `today` shows today's enrollments, so that the current week is complete.
 */
export const listScheduleEntries = ({
    date,
    today,
    students,
    classSessions,
    cancellations,
    rosterRows,
}) => {
    const rowsById = keyBy(rosterRows, 'id');
    const dayClasses = sortByWeeklyOrder(
        classSessions.filter(({ weekday }) => weekday === getWeekday(date)),
    );

    const buildEntry = (classSession, student) => {
        const id = getAttendanceId({ classId: classSession.id, date, studentId: student.id });
        return {
            id,
            date,
            student,
            classSession,
            row: rowsById[id],
            cancellation: findCancellation(cancellations, classSession.id, date),
        };
    };
    return dayClasses
        .flatMap((classSession) => students.map((student) => buildEntry(classSession, student)))
        .filter(
            ({ student, classSession, row }) =>
                row || isEnrolledOnDate(student, classSession.id, max([date, today])),
        );
};
