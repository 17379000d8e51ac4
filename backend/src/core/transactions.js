import { createHash } from 'node:crypto';

import { getCurrentInstant } from '@madang/domain/dates';
import { HttpsError } from 'firebase-functions/https';

/**
 * Runs `execute(scope)` in a transaction. `scope` is `context` with `transaction` and
 * `academyId`. Firestore may run `execute` again, and requires all reads before the first write.
 */
export const runAcademyTransaction = (context, academyId, execute) =>
    context.db.runTransaction((transaction) => execute({ ...context, transaction, academyId }));

/**
 * Runs an academy transaction after the earlier ones that this instance queued for the academy.
 * A burst of transactions on the same documents can otherwise abort each other on every attempt.
 */
export const runQueuedTransaction = (context, academyId, execute) =>
    context.enqueueTask(academyId, () => runAcademyTransaction(context, academyId, execute));

const hashRequest = (caller, input) =>
    createHash('sha256')
        .update(JSON.stringify([caller.authUserId, input]))
        .digest('hex');

/**
 * Runs `create(scope)`, which creates `collection/id`, at most once. A client-generated `id` is
 * not a secret, so only a retry by the same caller with identical `input` receives the first
 * result. Any other use of `id` throws `idConflict`.
 */
export const runIdempotentCreate = (context, { academyId, collection, id, input }, create) =>
    runAcademyTransaction(context, academyId, async (scope) => {
        const { db, clock, caller, transaction } = scope;
        const requestHash = hashRequest(caller, input);
        const keyReference = db.doc(`idempotencyKeys/${collection}_${id}`);
        const [key, document] = await transaction.getAll(
            keyReference,
            db.collection(collection).doc(id),
        );
        if (key.get('requestHash') === requestHash) {
            return key.get('result');
        }
        if (key.exists || document.exists) {
            throw new HttpsError(
                'already-exists',
                `${collection}/${id} was created by a different request`,
                { errorCode: 'idConflict' },
            );
        }

        const result = (await create(scope)) ?? null;
        transaction.create(keyReference, {
            academyId,
            requestHash,
            result,
            createdAt: getCurrentInstant(clock),
        });
        return result;
    });
