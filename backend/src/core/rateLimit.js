import { createHash } from 'node:crypto';

import { getCurrentInstant, MINUTE_MS } from '@madang/domain/dates';
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

const RATE_LIMIT_WINDOW_MS = 10 * MINUTE_MS;

/** Google's front end appends the client's address. Earlier entries are set by the client. */
const getClientAddress = ({ headers }) =>
    headers['x-forwarded-for']?.split(',').at(-1).trim() ?? 'unknown';

/** Throws once the client's address has made more than `maxCallCount` calls in this window. */
export const enforceRateLimit = async ({ db, clock }, { name, maxCallCount }, rawRequest) => {
    const windowIndex = Math.floor(clock.now() / RATE_LIMIT_WINDOW_MS);
    const counterId = createHash('sha256')
        .update(`${name} ${windowIndex} ${getClientAddress(rawRequest)}`)
        .digest('hex');
    const counter = db.doc(`rateLimits/${counterId}`);

    await counter.set(
        { callCount: FieldValue.increment(1), createdAt: getCurrentInstant(clock) },
        { merge: true },
    );
    const callCount = (await counter.get()).get('callCount');
    if (callCount > maxCallCount) {
        throw new HttpsError(
            'resource-exhausted',
            `${name} has callCount=${callCount}, above maxCallCount=${maxCallCount}`,
            { errorCode: 'tooManyRequests' },
        );
    }
};
