import chunk from 'lodash/chunk.js';

/**
 * Calls `processItem` for each of `items`, `concurrency` at a time. A failure does not stop the
 * other items: all failures are thrown together at the end.
 */
export const processIndependently = async (items, processItem, { concurrency = 1 } = {}) => {
    const results = [];
    for (const batch of chunk(items, concurrency)) {
        results.push(...(await Promise.allSettled(batch.map((item) => processItem(item)))));
    }

    const errors = results
        .filter(({ status }) => status === 'rejected')
        .map(({ reason }) => reason);
    if (errors.length > 0) {
        throw new AggregateError(
            errors,
            `failureCount=${errors.length} of itemCount=${items.length}`,
        );
    }
};
