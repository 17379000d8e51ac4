import { getCurrentInstant } from '@madang/domain/dates';
import { isInviteOpen } from '@madang/domain/invites/validity';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { updateMatchingDocuments } from '../core/bulkWrites.js';
import { defineJob, EVERY_DAY } from '../core/defineJob.js';
import { defineTrigger } from '../core/defineTrigger.js';
import { readDocuments } from '../core/documents.js';
import { processIndependently } from '../core/processIndependently.js';
import { findInviteByCode } from '../invites/invites.js';

const CONCURRENCY = 50;

/** Removes `inviteCode` from the status document that shows it, unless it can be redeemed. */
const clearUnusableInviteCode = async ({ db, clock }, inviteCode) => {
    const invite = await findInviteByCode(db, inviteCode);
    if (!invite || !isInviteOpen(invite, getCurrentInstant(clock))) {
        await updateMatchingDocuments(
            db.collection('applicationStatuses').where('inviteCode', '==', inviteCode),
            { inviteCode: null },
        );
    }
};

/** Handles an invite that was redeemed or revoked. */
export const syncStatusInvite = defineTrigger({
    onEvent: onDocumentUpdated,
    collection: 'invites',
    handle: ({ after }, context) => clearUnusableInviteCode(context, after.inviteCode),
});

/** Handles the invites that expired or were deleted. */
export const clearExpiredStatusInvites = defineJob({
    schedule: EVERY_DAY,
    handle: async (context) => {
        const statuses = await readDocuments(
            context.db.collection('applicationStatuses').where('inviteCode', '!=', null),
        );
        await processIndependently(
            statuses,
            ({ inviteCode }) => clearUnusableInviteCode(context, inviteCode),
            { concurrency: CONCURRENCY },
        );
    },
});
