import { revokeInviteSchema } from '@madang/domain/invites/schemas';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { writeInviteRevocations } from './invites.js';

export const revokeInvite = defineCallable({
    access: OPERATOR_ROLES,
    schema: revokeInviteSchema,
    handle: ({ academyId, inviteId }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const invite = await requireAcademyDocument(scope, 'invites', inviteId);
            if (invite.status === 'redeemed') {
                throw new HttpsError('failed-precondition', `inviteId=${inviteId} is redeemed`, {
                    errorCode: 'inviteRedeemed',
                });
            }

            writeInviteRevocations(scope, [invite]);
            writeAuditLog(scope, 'revokeInvite', { inviteId });
        }),
});
