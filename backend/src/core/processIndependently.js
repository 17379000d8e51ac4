import chunk from 'lodash/chunk.js';

import { logError } from './logError.js';

/**
 * Calls `processItem` for each of `items`, `concurrency` at a time. A failure is logged and does
 * not stop the other items. The call rejects at the end if any item failed.
 */
export const processIndependently = async (items, processItem, { concurrency = 1 } = {}) => {
    let failureCount = 0;
    for (const batch of chunk(items, concurrency)) {
        const results = await Promise.allSettled(batch.map((item) => processItem(item)));
        for (const { reason } of results.filter(({ status }) => status === 'rejected')) {
            logError('processItem failed', reason);
            failureCount += 1;
        }
    }
    if (failureCount > 0) {
        throw new Error(`failureCount=${failureCount} of itemCount=${items.length}`);
    }
};
