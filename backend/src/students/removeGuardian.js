import { getMemberId, OPERATOR_ROLES } from '@madang/domain/members/roles';
import { unlinkGuardian } from '@madang/domain/students/guardians';
import { removeGuardianSchema } from '@madang/domain/students/schemas';

import { writeAuditLog } from '../core/auditLog.js';
import { deleteMatchingDocuments } from '../core/bulkWrites.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { readOpenInvites, writeInviteRevocations } from '../invites/invites.js';
import { querySubjectNotifications } from '../notifications/subjects.js';

const revokeAccess = async (scope, { studentId, guardianId }) => {
    const { db, transaction, academyId } = scope;
    await requireAcademyDocument(scope, 'members', getMemberId(academyId, guardianId));
    const student = await requireAcademyDocument(scope, 'students', studentId);
    const guardianInvites = (await readOpenInvites(scope)).filter(
        ({ createdBy, studentIds }) => createdBy === guardianId && studentIds.includes(studentId),
    );

    transaction.update(db.doc(`students/${studentId}`), unlinkGuardian(student, guardianId));
    writeInviteRevocations(scope, guardianInvites);
    writeAuditLog(scope, 'removeGuardian', { studentId, guardianId });
};

export const removeGuardian = defineCallable({
    access: OPERATOR_ROLES,
    schema: removeGuardianSchema,
    handle: async (input, context) => {
        const { academyId, studentId, guardianId } = input;
        await runAcademyTransaction(context, academyId, (scope) => revokeAccess(scope, input));

        const notifications = querySubjectNotifications({ ...context, academyId }, studentId);
        await deleteMatchingDocuments(notifications.where('recipientId', '==', guardianId));
    },
});
