import { getCurrentInstant } from '@madang/domain/dates';
import { getErasureDate } from '@madang/domain/privacy/retention';
import { requestDeletionSchema } from '@madang/domain/privacy/schemas';
import { HttpsError } from 'firebase-functions/https';

import { defineCallable, SIGNED_IN } from '../core/defineCallable.js';
import { notifyOperators } from '../notifications/recipients.js';
import { readMemberships } from '../members/readMemberships.js';
import { readSolelyOperatedAcademies, writeDeletionRequestedAt } from './memberships.js';

const assertClosureConfirmed = ({ id, name }, closures) => {
    const closure = closures.find(({ academyId }) => academyId === id);
    if (closure?.typedName !== name) {
        throw new HttpsError(
            'failed-precondition',
            `The caller is the last operator of academyId=${id}, and closures does not confirm its name`,
            { errorCode: 'closureNotConfirmed', name },
        );
    }
};

/** A repeated request keeps the first `requestedAt`, so it does not postpone the erasure. */
const storeRequest = async (scope, { includesChildren, closures }) => {
    const { db, clock, caller, transaction } = scope;
    const { authUserId } = caller;
    const reference = db.doc(`deletionRequests/${authUserId}`);
    const requestedAt =
        (await transaction.get(reference)).get('requestedAt') ?? getCurrentInstant(clock);
    const memberships = await readMemberships(scope, authUserId);
    const academies = await readSolelyOperatedAcademies(scope, memberships);
    academies.forEach((academy) => assertClosureConfirmed(academy, closures));

    const closingAcademyIds = academies.map(({ id }) => id);
    transaction.set(reference, {
        id: authUserId,
        requestedAt,
        includesChildren,
        closingAcademyIds,
    });
    writeDeletionRequestedAt(scope, memberships, requestedAt);
    return { memberships, requestedAt };
};

export const requestDeletion = defineCallable({
    access: SIGNED_IN,
    schema: requestDeletionSchema,
    handle: async (input, context) => {
        const { memberships, requestedAt } = await context.db.runTransaction((transaction) =>
            storeRequest({ ...context, transaction }, input),
        );
        for (const { academyId, authUserId, name } of memberships) {
            await notifyOperators(context, academyId, {
                key: `deletion_${authUserId}_${Date.parse(requestedAt)}`,
                type: 'deletionRequested',
                values: { name, date: getErasureDate(requestedAt) },
                target: { type: 'deletionRequests', id: null },
                subjectIds: [authUserId],
            });
        }
    },
});
