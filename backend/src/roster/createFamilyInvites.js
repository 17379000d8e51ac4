import { getCurrentInstant } from '@madang/domain/dates';
import { academyInputSchema } from '@madang/domain/fields';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { listUnjoinedFamilies } from '@madang/domain/roster/families';
import map from 'lodash/map.js';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { buildInvite, readOpenInvites } from '../invites/invites.js';
import { readActiveStudents } from '../students/queries.js';

/** Keeps a transaction, with its index entries, under Firestore's 10 MiB. */
const MAX_INVITES_PER_TRANSACTION = 2000;

const storeMissingInvites = async (scope) => {
    const { db, clock, transaction } = scope;
    const students = await readActiveStudents(scope);
    const invites = await readOpenInvites(scope);
    const families = listUnjoinedFamilies({ students, invites }, getCurrentInstant(clock))
        .filter(({ invite }) => invite === null)
        .slice(0, MAX_INVITES_PER_TRANSACTION);

    for (const family of families) {
        const invite = buildInvite(scope, {
            role: 'parent',
            studentIds: map(family.students, 'id'),
            recipientName: family.contact?.name ?? null,
        });
        transaction.create(db.doc(`invites/${invite.id}`), invite);
    }
    writeAuditLog(scope, 'createFamilyInvites', { inviteCount: families.length });
    return families.length;
};

/**
 * Gives each family that has not joined one open invite. An existing invite never gains a child,
 * because its code may already be in someone's hands.
 */
export const createFamilyInvites = defineCallable({
    access: OPERATOR_ROLES,
    schema: academyInputSchema,
    options: { memory: '512MiB' },
    handle: async ({ academyId }, context) => {
        let createdCount;
        do {
            createdCount = await runAcademyTransaction(context, academyId, storeMissingInvites);
        } while (createdCount === MAX_INVITES_PER_TRANSACTION);
    },
});
