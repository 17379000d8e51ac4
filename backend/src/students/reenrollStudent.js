import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { reenrollStudentSchema } from '@madang/domain/students/schemas';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { prepareClassChange } from './enrollment.js';

export const reenrollStudent = defineCallable({
    access: OPERATOR_ROLES,
    schema: reenrollStudentSchema,
    handle: ({ academyId, studentId, ...change }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const { db, transaction } = scope;
            const student = await requireAcademyDocument(scope, 'students', studentId);
            const classFields = await prepareClassChange(scope, student, change);

            transaction.update(db.doc(`students/${studentId}`), {
                ...classFields,
                status: 'active',
            });
            writeAuditLog(scope, 'reenrollStudent', { studentId, ...change });
        }),
});
