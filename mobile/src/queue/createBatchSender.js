import { toFailure } from '@madang/domain/failures';

import { saveAttendanceMarks } from '../api/attendance';
import { getSignedInUserId } from '../api/auth';
import { addShuttleRider, saveRideMark } from '../api/shuttle';
import { enforceTimeout } from '../utils/enforceTimeout';

/** These failures say nothing about the entry itself, so it stays queued. */
const TRANSIENT_ERROR_CODES = ['offline', 'timeout', 'unauthenticated', 'unexpected'];

const SENDERS_BY_TYPE = {
    attendance: async (firebase, entries) => {
        const { results } = await saveAttendanceMarks(firebase, {
            academyId: entries[0].academyId,
            marks: entries.map(({ payload }) => payload),
        });
        return results.map(({ markedAt, ...result }) => ({
            ...result,
            storedFields: { markedAt },
        }));
    },
    ride: async (firebase, [{ payload }]) => [await saveRideMark(firebase, payload)],
    rider: async (firebase, [{ academyId, payload }]) => {
        const { id, runId, studentId, at } = payload;
        await addShuttleRider(firebase, { academyId, id, runId, studentId, at });
        return [{ status: 'applied' }];
    },
};

/** Returns the `sendBatch` of `startReplay`, which sends only while `authUserId` is signed in. */
export const createBatchSender = (firebase, authUserId) => {
    const assertSignedIn = async () => {
        if ((await getSignedInUserId(firebase)) !== authUserId) {
            throw new Error(`authUserId=${authUserId} is not signed in`);
        }
    };

    return async (entries) => {
        await assertSignedIn();
        try {
            return await enforceTimeout(SENDERS_BY_TYPE[entries[0].type](firebase, entries));
        } catch (error) {
            const failure = toFailure(error);
            if (TRANSIENT_ERROR_CODES.includes(failure.errorCode)) {
                throw error;
            }
            // A sign-out during the request causes a denial that is not a refusal.
            await assertSignedIn();
            return entries.map(() => ({ ...failure, status: 'rejected' }));
        }
    };
};
