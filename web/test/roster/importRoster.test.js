import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { importRoster } from '../../src/roster/importRoster.js';
import { buildRosterRows } from '../support/rosters.js';

const createFakeApi = () => {
    const batches = [];
    return {
        batches,
        createFamilyInvites: mock.fn(),
        importStudents: async ({ rows }) => {
            batches.push(rows);
            return { createdCount: rows.length };
        },
    };
};

for (const [rowCount, expectedCallCount] of [
    [3, 1],
    [180, 6],
    [1800, 10],
    [5000, 10],
]) {
    test(`sends rowCount=${rowCount} in callCount=${expectedCallCount}`, async () => {
        const api = createFakeApi();
        const rows = buildRosterRows(rowCount);

        await importRoster({ api, academyId: 'academy', rows });

        assert.equal(api.batches.length, expectedCallCount);
        assert.deepEqual(api.batches.flat(), rows);
    });
}

test('reports progress after each batch', async () => {
    const sentCounts = [];
    const onProgress = (sentCount) => sentCounts.push(sentCount);

    await importRoster({
        api: createFakeApi(),
        academyId: 'academy',
        rows: buildRosterRows(70),
        onProgress,
    });

    assert.deepEqual(sentCounts, [30, 60, 70]);
});

test('creates no invite when a batch fails, because a family may be incomplete', async () => {
    const api = { ...createFakeApi(), importStudents: () => Promise.reject(new Error('offline')) };

    await assert.rejects(
        importRoster({ api, academyId: 'academy', rows: buildRosterRows(3) }),
        /offline/,
    );

    assert.equal(api.createFamilyInvites.mock.callCount(), 0);
});
