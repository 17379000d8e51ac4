import { registerAcademySchema } from '@madang/domain/academies/schemas';
import { getCurrentInstant } from '@madang/domain/dates';
import { createMember } from '@madang/domain/members/member';
import { HttpsError } from 'firebase-functions/https';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable, SIGNED_IN } from '../core/defineCallable.js';
import { queryAcademyDocuments } from '../core/documents.js';
import { runIdempotentCreate } from '../core/transactions.js';
import { generateUnusedJoinCode } from './joinCodes.js';

/** A closed academy keeps its invoices and audit logs, which an operator of its id could read. */
const assertNeverRegistered = async ({ db, transaction, academyId }) => {
    const logs = await transaction.get(queryAcademyDocuments(db, 'auditLogs', academyId).limit(1));
    if (!logs.empty) {
        throw new HttpsError('already-exists', `academyId=${academyId} was closed`, {
            errorCode: 'idConflict',
        });
    }
};

export const registerAcademy = defineCallable({
    access: SIGNED_IN,
    schema: registerAcademySchema,
    handle: (input, context) => {
        const { id: academyId, name, programs } = input;
        const target = { academyId, collection: 'academies', id: academyId, input };

        return runIdempotentCreate(context, target, async (scope) => {
            const { db, clock, caller, transaction } = scope;
            await assertNeverRegistered(scope);
            const joinCode = await generateUnusedJoinCode(scope);
            const createdAt = getCurrentInstant(clock);
            const operator = createMember({
                academyId,
                authUserId: caller.authUserId,
                role: 'operator',
                name: input.operatorName,
                phone: input.operatorPhone,
                locale: input.locale,
                createdAt,
            });

            transaction.create(db.doc(`academies/${academyId}`), {
                id: academyId,
                name,
                joinCode,
                programs,
                bankAccount: null,
                createdAt,
            });
            transaction.create(db.doc(`members/${operator.id}`), operator);
            writeAuditLog(scope, 'registerAcademy', { memberId: operator.id });
            return { academyId, joinCode };
        });
    },
});
