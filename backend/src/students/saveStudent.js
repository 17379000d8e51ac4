import { getCurrentInstant, getToday } from '@madang/domain/dates';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { getSeatClassIds } from '@madang/domain/students/enrollments';
import { replaceUnlinkedContacts } from '@madang/domain/students/guardians';
import { createBirthDateSchema, saveStudentSchema } from '@madang/domain/students/schemas';
import { createStudent } from '@madang/domain/students/student';
import xor from 'lodash/xor.js';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable, parseInput } from '../core/defineCallable.js';
import { findUpsertTarget } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { assertStopsExist } from '../shuttle/stops.js';
import { assertStudentActive } from './assertStudentActive.js';
import { prepareClassChange } from './enrollment.js';

const storeStudent = async (
    scope,
    { student: { classIds, contacts, ...fields }, effectiveDate },
) => {
    const { db, clock, transaction, academyId } = scope;
    const today = getToday(clock);
    parseInput(createBirthDateSchema(today), fields.birthDate);
    await assertStopsExist(scope, [fields.shuttleStopId, fields.toHomeStopId]);
    const storedStudent =
        (await findUpsertTarget(scope, 'students', fields.id)) ??
        createStudent({ academyId, classIds: [], createdAt: getCurrentInstant(clock) });
    const student = { ...storedStudent, ...fields };

    if (contacts) {
        student.contacts = replaceUnlinkedContacts(student.contacts, contacts);
    }
    const hasOtherClasses = xor(classIds, getSeatClassIds(student.enrollments, today)).length > 0;
    if (hasOtherClasses || effectiveDate) {
        assertStudentActive(student);
        const change = { classIds, effectiveDate: effectiveDate ?? today };
        Object.assign(student, await prepareClassChange(scope, student, change));
        writeAuditLog(scope, 'changeClasses', { studentId: student.id, ...change });
    }
    transaction.set(db.doc(`students/${student.id}`), student);
};

export const saveStudent = defineCallable({
    access: OPERATOR_ROLES,
    schema: saveStudentSchema,
    handle: (input, context) =>
        runAcademyTransaction(context, input.academyId, (scope) => storeStudent(scope, input)),
});
