import { emptyInputSchema } from '@madang/domain/fields';

import { defineCallable, SIGNED_IN } from '../core/defineCallable.js';
import { readMemberships } from '../members/readMemberships.js';
import { writeDeletionRequestedAt } from './memberships.js';

export const cancelDeletion = defineCallable({
    access: SIGNED_IN,
    schema: emptyInputSchema,
    handle: (_input, { db, caller }) =>
        db.runTransaction(async (transaction) => {
            const scope = { db, transaction };
            writeDeletionRequestedAt(scope, await readMemberships(scope, caller.authUserId), null);
            transaction.delete(db.doc(`deletionRequests/${caller.authUserId}`));
        }),
});
