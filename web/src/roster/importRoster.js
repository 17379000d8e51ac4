import { MAX_ROSTER_ROW_COUNT, MAX_ROWS_PER_CALL } from '@madang/domain/roster/schemas';
import chunk from 'lodash/chunk.js';

/** Each call reads all of the academy's students, so a bounded call count keeps an import linear. */
const MAX_BATCH_COUNT = MAX_ROSTER_ROW_COUNT / MAX_ROWS_PER_CALL;
const MIN_BATCH_SIZE = 30;

/**
 * Stores `rows` in batches, then creates the families' invites. `onProgress` receives the number
 * of rows sent so far. Running it again after a failure completes the import.
 */
export const importRoster = async ({ api, academyId, rows, onProgress }) => {
    const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(rows.length / MAX_BATCH_COUNT));
    let sentCount = 0;
    let createdCount = 0;
    for (const batch of chunk(rows, batchSize)) {
        const result = await api.importStudents({ academyId, rows: batch });
        createdCount += result.createdCount;
        sentCount += batch.length;
        onProgress?.(sentCount);
    }
    await api.createFamilyInvites({ academyId });
    return { createdCount };
};
