import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { toInstant } from '@madang/domain/dates';
import { getRideChanges } from '@madang/domain/shuttle/rides';

import { createTestAcademy, createUser } from '../support/academy.js';
import { getClient, isAllowed } from './environment.js';

/** Just before a month ends, so that the undo window crosses each part of the date. */
const TAPPED_AT = '2027-02-28T23:59:00.500Z';
const STATES = ['waiting', 'onBoard', 'droppedOff', 'absent'];

const academy = await createTestAcademy();
const { instructor, operator } = academy;
const run = await academy.addShuttleRun();

const addRideEvent = (overrides) => academy.addRideEvent({ run, at: TAPPED_AT, ...overrides });
const updateRideEvent = ({ id }, changes, user = instructor) =>
    getClient(user)
        .doc(`rideEvents/${id}`)
        .update({ by: user.authUserId, ...changes });

const ABSENCE = { state: 'absent', previousState: 'waiting' };
const UNDO = { state: 'waiting', previousState: null };

for (const [kind, fromState, state] of [
    ['step', 'waiting', 'onBoard'],
    ['step', 'waiting', 'absent'],
    ['step', 'onBoard', 'droppedOff'],
    ['undo', 'onBoard', 'waiting'],
    ['undo', 'absent', 'waiting'],
    ['undo', 'droppedOff', 'onBoard'],
]) {
    test(`allows the ${kind} from ${fromState} to ${state}, as getRideChanges writes it`, async () => {
        const rideEvent = await addRideEvent({ state: fromState });
        const mark = { state, at: '2027-03-01T00:00:00.000Z', by: instructor.authUserId };

        await assertSucceeds(updateRideEvent(rideEvent, getRideChanges(rideEvent, mark)));
    });
}

for (const [previousState, expectedStates] of [
    ['waiting', ['onBoard', 'absent']],
    ['onBoard', ['droppedOff']],
    ['droppedOff', []],
    ['absent', []],
]) {
    test(`denies each step from ${previousState} but [${expectedStates}]`, async () => {
        for (const state of STATES) {
            const rideEvent = await addRideEvent({ state: previousState });
            const update = updateRideEvent(rideEvent, {
                state,
                previousState,
                boardedAt: state === 'onBoard' ? TAPPED_AT : rideEvent.boardedAt,
                droppedOffAt: state === 'droppedOff' ? TAPPED_AT : null,
            });

            assert.equal(await isAllowed(update), expectedStates.includes(state), `state=${state}`);
        }
    });
}

for (const [description, elapsedMs, assertResult] of [
    ['allows an undo tapped 2 minutes after its mark', 120_000, assertSucceeds],
    ['denies a later undo', 120_001, assertFails],
    ['denies an undo tapped before its mark', -1, assertFails],
]) {
    test(description, async () => {
        const at = toInstant(Date.parse(TAPPED_AT) + elapsedMs);

        await assertResult(updateRideEvent(await addRideEvent(ABSENCE), { ...UNDO, at }));
    });
}

test('denies a chained undo', async () => {
    const undoneDropOff = await addRideEvent({ state: 'onBoard', previousState: null });

    await assertFails(updateRideEvent(undoneDropOff, { ...UNDO, boardedAt: null }));
});

for (const [field, value] of [
    ['by', operator.authUserId],
    ['at', '2027-02-28T24:00:00.000Z'],
    ['previousState', 'onBoard'],
    ['boardedAt', TAPPED_AT],
    ['studentId', 'other'],
]) {
    test(`denies a step with a false ${field}`, async () => {
        await assertFails(updateRideEvent(await addRideEvent(), { ...ABSENCE, [field]: value }));
    });
}

const removedMember = createUser();

for (const [description, runFields, user, assertResult] of [
    ['allows the new attendant', { attendantId: operator.authUserId }, operator, assertSucceeds],
    ['denies an operator who is not the attendant', {}, operator, assertFails],
    [
        'denies a removed attendant',
        { attendantId: removedMember.authUserId },
        removedMember,
        assertFails,
    ],
    ['denies a write to an ended run', { status: 'ended' }, instructor, assertFails],
]) {
    test(description, async () => {
        const otherRun = await academy.addShuttleRun({ startedBy: run.startedBy, ...runFields });

        await assertResult(updateRideEvent(await addRideEvent({ run: otherRun }), ABSENCE, user));
    });
}
