import { resolveMark } from '@madang/domain/attendance/resolveMark';
import { getAttendanceId } from '@madang/domain/attendance/rows';
import { saveAttendanceMarksSchema } from '@madang/domain/attendance/schemas';
import { getCurrentInstant } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import map from 'lodash/map.js';

import { defineCallable } from '../core/defineCallable.js';
import { findAcademyDocuments } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';

const applyMarks = async (scope, marks) => {
    const { db, clock, caller, transaction } = scope;
    const [rowsById, classesById, studentsById] = await Promise.all([
        findAcademyDocuments(scope, 'attendance', marks.map(getAttendanceId)),
        findAcademyDocuments(scope, 'classSessions', map(marks, 'classId')),
        findAcademyDocuments(scope, 'students', map(marks, 'studentId')),
    ]);
    const serverInstant = getCurrentInstant(clock);
    const changedRowIds = new Set();
    const results = [];

    for (const mark of marks) {
        const { result, updatedRow } = resolveMark({
            mark,
            member: caller,
            serverInstant,
            storedRow: rowsById.get(getAttendanceId(mark)),
            classSession: classesById.get(mark.classId),
            student: studentsById.get(mark.studentId),
        });
        results.push(result);
        if (updatedRow) {
            rowsById.set(updatedRow.id, updatedRow);
            changedRowIds.add(updatedRow.id);
        }
    }

    for (const rowId of changedRowIds) {
        transaction.set(db.doc(`attendance/${rowId}`), rowsById.get(rowId));
    }
    return { results };
};

export const saveAttendanceMarks = defineCallable({
    access: STAFF_ROLES,
    schema: saveAttendanceMarksSchema,
    handle: ({ academyId, marks }, context) =>
        runAcademyTransaction(context, academyId, (scope) => applyMarks(scope, marks)),
});
