import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { removeStaffMemberSchema } from '@madang/domain/staff/schemas';
import { HttpsError } from 'firebase-functions/https';

import { assertNoInstructorConflict } from '../classes/assertions.js';
import { writeAuditLog } from '../core/auditLog.js';
import { deleteMatchingDocuments } from '../core/bulkWrites.js';
import { defineCallable } from '../core/defineCallable.js';
import { queryAcademyDocuments, readAcademyCollection } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { requireStaffMember } from '../members/staff.js';
import { readChildren } from '../students/queries.js';
import { revokePrivileges } from './revokePrivileges.js';

/** Returns the classes of `authUserId` as taught by `successorId`, who must be free for each. */
const prepareReassignedClasses = async (scope, { authUserId, successorId }) => {
    const classSessions = await readAcademyCollection(scope, 'classSessions');
    const taughtClasses = classSessions.filter(({ instructorId }) => instructorId === authUserId);
    if (taughtClasses.length === 0) {
        return [];
    }
    if (successorId === null || successorId === authUserId) {
        throw new HttpsError(
            'failed-precondition',
            `successorId=${successorId} cannot take over classCount=${taughtClasses.length}`,
            { errorCode: 'successorRequired' },
        );
    }

    const { name } = await requireStaffMember(scope, successorId);
    return taughtClasses.map((classSession) => {
        const candidate = { ...classSession, instructorId: successorId, instructorName: name };
        assertNoInstructorConflict(candidate, classSessions);
        return candidate;
    });
};

/** A member who is also a guardian stays as a parent. */
const applyRemoval = async (scope, input) => {
    const { db, transaction } = scope;
    const member = await requireStaffMember(scope, input.authUserId);
    const isGuardian = (await readChildren(scope, member.authUserId)).length > 0;
    const reassignedClasses = await prepareReassignedClasses(scope, input);
    await revokePrivileges(scope, member);

    for (const classSession of reassignedClasses) {
        transaction.set(db.doc(`classSessions/${classSession.id}`), classSession);
    }
    const reference = db.doc(`members/${member.id}`);
    if (isGuardian) {
        transaction.update(reference, { role: 'parent' });
    } else {
        transaction.delete(reference);
    }
    writeAuditLog(scope, 'removeStaffMember', {
        memberId: member.id,
        successorId: input.successorId,
    });
    return { isGuardian };
};

export const removeStaffMember = defineCallable({
    access: OPERATOR_ROLES,
    schema: removeStaffMemberSchema,
    handle: async (input, context) => {
        const { academyId, authUserId } = input;
        const { isGuardian } = await runAcademyTransaction(context, academyId, (scope) =>
            applyRemoval(scope, input),
        );
        // A recipient can read their notifications without a membership.
        if (!isGuardian) {
            const notifications = queryAcademyDocuments(context.db, 'notifications', academyId);
            await deleteMatchingDocuments(notifications.where('recipientId', '==', authUserId));
        }
    },
});
