import { MAX_MARKS_PER_CALL } from '@madang/domain/attendance/schemas';
import takeWhile from 'lodash/takeWhile';

import { isPending } from './createQueueStore';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Consecutive attendance marks of one academy travel together. Other entries travel alone. */
const takeBatch = (pendingEntries) => {
    const [first] = pendingEntries;
    const attendanceMarks = takeWhile(
        pendingEntries.slice(0, MAX_MARKS_PER_CALL),
        ({ type, academyId }) => type === 'attendance' && academyId === first.academyId,
    );
    return attendanceMarks.length > 0 ? attendanceMarks : [first];
};

/**
 * Sends the pending entries of `queue` in order, whenever `statusStore` is online, and returns the
 * stop function. `sendBatch(entries)` resolves with a result for each entry. When it rejects, the
 * entries stay pending and are sent again after a delay that doubles.
 */
export const startReplay = ({ queue, statusStore, sendBatch }) => {
    let isStopped = false;
    let isSending = false;
    let retryTimer = null;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;

    const getPendingEntries = () => queue.store.getState().entries.filter(isPending);
    const canSend = () =>
        !isStopped && statusStore.getState().isOnline && getPendingEntries().length > 0;

    const sendPendingEntries = async () => {
        if (isSending) {
            return;
        }
        isSending = true;
        clearTimeout(retryTimer);
        try {
            while (canSend()) {
                const batch = takeBatch(getPendingEntries());
                await queue.settleEntries(batch, await sendBatch(batch));
                retryDelayMs = FIRST_RETRY_DELAY_MS;
            }
        } catch {
            retryTimer = setTimeout(sendPendingEntries, retryDelayMs);
            retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
        isSending = false;
        queue.store.setState({ isDelayed: getPendingEntries().length > 0 });
    };

    const stopFunctions = [
        queue.store.subscribe(
            (state, previous) => state.entries !== previous.entries && sendPendingEntries(),
        ),
        statusStore.subscribe(() => {
            if (queue.store.getState().hasStorageFailure) {
                queue.syncStorage();
            }
            sendPendingEntries();
        }),
    ];
    queue.syncStorage().then(sendPendingEntries);

    return () => {
        isStopped = true;
        clearTimeout(retryTimer);
        stopFunctions.forEach((stop) => stop());
    };
};
