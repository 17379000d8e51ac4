import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';

import { isHeldOnDate } from '../classes/occurrences.js';
import { combineDateAndTime, isDateInRange } from '../dates.js';
import { isEnrolledOnDate, isOnLeave } from '../students/enrollments.js';
import { createAttendanceRow } from './rows.js';

export const listHeldClasses = ({ date, classSessions, cancellations }) =>
    classSessions.filter((classSession) => isHeldOnDate(classSession, date, cancellations));

const listAttendingStudents = ({ date, students }) =>
    students.filter((student) => student.status === 'active' && !isOnLeave(student, date));

/** Returns an unmarked row for each enrollment that expects its student on `date`. */
export const listExpectedRows = ({ date, classSessions, students, cancellations }) => {
    const attendingStudents = listAttendingStudents({ date, students });
    return listHeldClasses({ date, classSessions, cancellations }).flatMap((classSession) =>
        attendingStudents
            .filter((student) => isEnrolledOnDate(student, classSession.id, date))
            .map((student) => createAttendanceRow({ classSession, student, date })),
    );
};

/** Returns the guardian's report that `studentId` is absent on `date`. */
const findAbsenceReport = (absenceReports, studentId, date) =>
    absenceReports.find(
        (report) =>
            report.kind === 'absent' &&
            report.studentId === studentId &&
            isDateInRange(date, report),
    );

/** A reported absence shows as excused until staff mark the row. */
const applyAbsenceReport = (row, absenceReports) => {
    const report =
        row.state === 'expected' && findAbsenceReport(absenceReports, row.studentId, row.date);
    return report
        ? { ...row, state: 'excused', absenceReport: report }
        : { ...row, absenceReport: null };
};

/**
 * Returns the attendance rows of `date` as every screen shows them, sorted by class and name.
 * The result is the same before and after the day's rows are stored. The input arrays may hold
 * documents of other dates.
 *
 * A marked row always stays. An unmarked stored row stays only while it matches an enrollment,
 * or is a booked make-up whose class is held and whose student attends.
 */
export const buildRoster = (sources) => {
    const { date, students, attendanceRows, absenceReports } = sources;
    const studentsById = keyBy(students, 'id');
    const heldClassesById = keyBy(listHeldClasses(sources), 'id');
    const attendingStudentsById = keyBy(listAttendingStudents(sources), 'id');

    const isValidBooking = (row) =>
        row.makeUpForId !== null &&
        row.classId in heldClassesById &&
        row.studentId in attendingStudentsById;

    const refreshCopiedFields = (row) => {
        const classSession = heldClassesById[row.classId];
        return {
            ...row,
            studentName: studentsById[row.studentId]?.name ?? row.studentName,
            classTitle: classSession?.title ?? row.classTitle,
            start: classSession?.start ?? row.start,
            end: classSession?.end ?? row.end,
        };
    };

    const expectedRowsById = keyBy(listExpectedRows(sources), 'id');
    const storedRows = attendanceRows
        .filter((row) => row.date === date)
        .filter(
            (row) => row.state !== 'expected' || row.id in expectedRowsById || isValidBooking(row),
        )
        .map(refreshCopiedFields);
    const rows = Object.values({ ...expectedRowsById, ...keyBy(storedRows, 'id') });

    return sortBy(
        rows.map((row) => applyAbsenceReport(row, absenceReports)),
        ['start', 'classTitle', 'classId', 'studentName', 'studentId'],
    );
};

/** Returns the first of `rosterRows`, which are in order, that is expected and starts after `instant`. */
export const findNextRow = (rosterRows, instant) =>
    rosterRows.find(
        ({ date, start, state }) =>
            state === 'expected' && combineDateAndTime(date, start) > instant,
    );
