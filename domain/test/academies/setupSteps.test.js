import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listSetupSteps } from '../../src/academies/setupSteps.js';
import { buildAcademy, buildClassSession, buildStudent } from '../support/builders.js';

const listSteps = (students, today) =>
    listSetupSteps({
        academy: buildAcademy({ createdAt: '2027-03-01T00:00:00.000Z' }),
        classSessions: [buildClassSession()],
        students,
        today,
    });

test('asks a new academy to invite the families of its students', () => {
    assert.deepEqual(listSteps([buildStudent({ guardianIds: [] })], '2027-03-31'), [
        'invites',
        'bankAccount',
    ]);
});

test('lists no steps after 30 days', () => {
    assert.deepEqual(listSteps([buildStudent({ guardianIds: [] })], '2027-04-01'), []);
});

test('lists the steps of an academy without students after 30 days too', () => {
    assert.deepEqual(listSteps([], '2027-04-01'), ['students', 'joinCode', 'bankAccount']);
});
