import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planImport } from '../../src/roster/planImport.js';
import {
    buildClassSession,
    buildShuttleRoute,
    buildStudent,
    TUESDAY,
} from '../support/builders.js';

const ROW = {
    name: 'Doyun Kim',
    birthDate: '2018-05-14',
    parentName: 'Eunji Seo',
    parentPhone: '01000000117',
};
const STORED_STUDENT = buildStudent({
    contacts: [{ name: ROW.parentName, phone: ROW.parentPhone }],
});
const CLASS_SESSIONS = [
    buildClassSession({ id: 'pianoTuesday', title: 'Piano A', weekday: 2, capacity: 2 }),
    buildClassSession({ id: 'pianoThursday', title: 'Piano A', weekday: 4 }),
    buildClassSession({ id: 'art', title: 'Art 1,2', capacity: 1 }),
    buildClassSession({ id: 'judoEarly', title: 'Judo', start: '14:00' }),
    buildClassSession({ id: 'judoLate', title: 'Judo', start: '15:00' }),
];
const ROUTES = [
    buildShuttleRoute({ id: 'first' }),
    buildShuttleRoute({ id: 'second', name: 'Route 2' }),
];

const planRows = (rowOverrides, students = []) =>
    planImport(
        rowOverrides.map((overrides) => ({ row: { ...ROW, ...overrides }, errors: [] })),
        { students, classSessions: CLASS_SESSIONS, shuttleRoutes: ROUTES, today: TUESDAY },
    );

/** Returns the first error's reason, or the status, of each entry. */
const listOutcomes = ({ entries }) =>
    entries.map(({ status, errors }) => errors[0]?.reason ?? status);

for (const [description, overrides, expectedOutcome] of [
    ['no difference', {}, 'present'],
    ['other spacing and case', { name: 'doyunkim' }, 'present'],
    ['another guardian phone', { parentPhone: '01000000999' }, 'present'],
    ['another guardian name', { parentName: 'Mother' }, 'present'],
    [
        'another guardian',
        { parentName: 'Junho Kim', parentPhone: '01000000999' },
        'ambiguousStudent',
    ],
    ['another name', { name: 'Sua Kim' }, 'new'],
    ['another birth date', { birthDate: '2019-05-14' }, 'new'],
]) {
    test(`plans a row with ${description} from a stored student as ${expectedOutcome}`, () => {
        assert.deepEqual(listOutcomes(planRows([overrides], [STORED_STUDENT])), [expectedOutcome]);
    });
}

test('plans a repeated row as present', () => {
    assert.deepEqual(listOutcomes(planRows([{}, {}])), ['new', 'present']);
});

test('reports that a present student is withdrawn', () => {
    const { entries } = planRows([{}], [{ ...STORED_STUDENT, status: 'withdrawn' }]);

    assert.equal(entries[0].isWithdrawn, true);
});

for (const [classes, expectedIds] of [
    ['piano a', ['pianoTuesday', 'pianoThursday']],
    ['Piano A (Thu)', ['pianoThursday']],
    ['Piano A(화) / Judo (Tue 15:00)', ['pianoTuesday', 'judoLate']],
    ['Art 1,2; Piano A (Thu)', ['art', 'pianoThursday']],
]) {
    test(`resolves classes="${classes}"`, () => {
        assert.deepEqual(planRows([{ classes }]).entries[0].classIds, expectedIds);
    });
}

test('resolves a stop that names its route', () => {
    assert.equal(planRows([{ stop: 'Central Park (Route 2)' }]).entries[0].stopId, 'second-stop0');
});

for (const [overrides, expectedReason] of [
    [{ classes: 'Piano A, Violin' }, 'unknownClass'],
    [{ classes: 'Judo' }, 'ambiguousClass'],
    [{ stop: 'Harbor' }, 'unknownStop'],
    [{ stop: 'Central Park' }, 'ambiguousStop'],
]) {
    test(`refuses ${JSON.stringify(overrides)} with ${expectedReason}`, () => {
        assert.deepEqual(listOutcomes(planRows([overrides])), [expectedReason]);
    });
}

test('gives the free seats to the earliest rows, and reports the overflow', () => {
    const rows = ['A', 'B', 'C'].map((name) => ({ name, classes: 'Piano A' }));

    const plan = planRows(rows, [buildStudent({ classIds: ['pianoTuesday'] })]);

    assert.deepEqual(listOutcomes(plan), ['new', 'classFull', 'classFull']);
    assert.deepEqual(plan.overflows, [
        { classSession: CLASS_SESSIONS[0], enrolledCount: 2, excessCount: 2 },
    ]);
});

test('gives no seat to an invalid row', () => {
    const plan = planRows([
        { name: 'A', classes: 'Art 1,2', stop: 'Harbor' },
        { name: 'B', classes: 'Art 1,2' },
    ]);

    assert.deepEqual(listOutcomes(plan), ['unknownStop', 'new']);
});
