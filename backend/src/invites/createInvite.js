import { createInviteSchema } from '@madang/domain/invites/schemas';
import { isOperator, MEMBER_ROLES } from '@madang/domain/members/roles';

import { writeAuditLog } from '../core/auditLog.js';
import { createPermissionError, defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocuments } from '../core/documents.js';
import { runIdempotentCreate } from '../core/transactions.js';
import { buildInvite } from './invites.js';

/** An operator invites anyone. Other members invite only a guardian for their own children. */
const canInvite = (caller, role, students) =>
    isOperator(caller) ||
    (role === 'parent' &&
        students.every(({ guardianIds }) => guardianIds.includes(caller.authUserId)));

export const createInvite = defineCallable({
    access: MEMBER_ROLES,
    schema: createInviteSchema,
    handle: (input, context) => {
        const { academyId, id, role, studentIds } = input;
        const target = { academyId, collection: 'invites', id, input };

        return runIdempotentCreate(context, target, async (scope) => {
            const students = await requireAcademyDocuments(scope, 'students', studentIds);
            if (!canInvite(scope.caller, role, students)) {
                throw createPermissionError(
                    `memberId=${scope.caller.id} cannot invite role=${role} for studentIds=${studentIds}`,
                );
            }

            const invite = buildInvite(scope, input);
            scope.transaction.create(scope.db.doc(`invites/${id}`), invite);
            writeAuditLog(scope, 'createInvite', { inviteId: id, role, studentIds });
            return { inviteCode: invite.inviteCode };
        });
    },
});
