import keyBy from 'lodash/keyBy.js';

import { isNewerMark } from './marks.js';
import { createAttendanceRow, getAttendanceId } from './rows.js';

/**
 * Returns `attendanceRows` with this device's `marks` applied wherever they are newer. A mark
 * whose row is not stored yet creates it, unless its class or student no longer exists.
 */
export const overlayMarks = ({ attendanceRows, marks, classSessions, students }) => {
    const rowsById = keyBy(attendanceRows, 'id');
    const classesById = keyBy(classSessions, 'id');
    const studentsById = keyBy(students, 'id');

    const createMissingRow = ({ classId, studentId, date, kind }) => {
        const classSession = classesById[classId];
        const student = studentsById[studentId];
        return (
            classSession && student && createAttendanceRow({ classSession, student, date, kind })
        );
    };

    for (const mark of marks) {
        const row = rowsById[getAttendanceId(mark)] ?? createMissingRow(mark);
        const update = { state: mark.state, markedAt: mark.markedAt, tappedAt: mark.markedAt };
        if (row && isNewerMark(update, row)) {
            rowsById[row.id] = { ...row, ...update, kind: mark.kind ?? row.kind };
        }
    }
    return Object.values(rowsById);
};
