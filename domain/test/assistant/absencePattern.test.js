import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findAbsencePattern } from '../../src/assistant/absencePattern.js';

for (const [statesNewestFirst, expectedType] of [
    ['absent absent absent', 'consecutiveAbsences'],
    ['absent absent present', undefined],
    ['absent absent excused', undefined],
    ['present absent late absent present absent', 'frequentAbsences'],
    ['present absent late absent present present absent', undefined],
]) {
    test(`finds ${expectedType ?? 'no pattern'} in: ${statesNewestFirst}`, () => {
        const rows = statesNewestFirst.split(' ').map((state) => ({ state }));

        assert.equal(findAbsencePattern(rows)?.type, expectedType);
    });
}
