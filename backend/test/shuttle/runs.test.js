import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { MINUTE_MS, toInstant } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import { findNewestRide } from '@madang/domain/shuttle/rides';
import { buildShuttleRoute, TUESDAY } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal, getOutcome } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

let academy;
let route;
let run;
let student;

beforeEach(async () => {
    academy = await createTestAcademy();
    route = await academy.addDocument('shuttleRoutes', buildShuttleRoute());
    run = await academy.addShuttleRun({ route });
    student = await academy.addStudent({ shuttleStopId: route.stops[0].id });
});

const startRun = async (overrides) => {
    const id = generateId();
    const input = { id, routeId: route.id, direction: 'toAcademy', studentIds: [student.id] };
    await academy.callAsInstructor('startShuttleRun', { ...input, ...overrides });
    return readDocument('shuttleRuns', id);
};
const addRider = (overrides) =>
    academy.callAsInstructor('addShuttleRider', {
        id: generateId(),
        runId: run.id,
        studentId: student.id,
        ...overrides,
    });
const endRun = (isVehicleEmpty = true) =>
    academy.callAsInstructor('endShuttleRun', { runId: run.id, isVehicleEmpty });
const reassignToOperator = () => academy.callAsOperator('reassignShuttleRun', { runId: run.id });

test('records the attendant, the driver and the seat-belt check of a new run', async () => {
    const safetyFields = { driverName: 'Cheolsu Park', hasCheckedSeatBelts: true };

    assertFields(await startRun(safetyFields), {
        ...safetyFields,
        status: 'running',
        date: TUESDAY,
        attendantId: academy.instructor.authUserId,
    });
});

test('creates a waiting ride event with the names of the route and the stop', async () => {
    const { id } = await startRun();

    const [rideEvent] = await academy.listDocuments('rideEvents');
    assertFields(rideEvent, {
        runId: id,
        state: 'waiting',
        routeName: route.name,
        stopLabel: route.stops[0].label,
    });
});

test('never shares a rider between two runs that start concurrently', async () => {
    const outcomes = await Promise.all([getOutcome(startRun()), getOutcome(startRun())]);

    assert.deepEqual(outcomes.sort(), ['studentInRun', 'succeeded']);
    assert.equal((await academy.listDocuments('rideEvents')).length, 1);
});

test('refuses a withdrawn rider', async () => {
    const { id } = await academy.addStudent({ status: 'withdrawn' });

    await assertRefusal(startRun({ studentIds: [id] }), 'studentWithdrawn');
});

for (const state of ['waiting', 'onBoard']) {
    test(`refuses a second ride event for a rider who is ${state}`, async () => {
        await academy.addRideEvent({ run, student, state });

        await assertRefusal(startRun(), 'studentInRun', { names: student.name });
        await assertRefusal(addRider(), 'studentInRun', { names: student.name });
    });

    test(`refuses to end a run, and lists the rider who is ${state}`, async () => {
        await academy.addRideEvent({ run, student, state });

        await assertRefusal(endRun(), 'ridersRemaining', { names: student.name });
    });
}

for (const state of ['droppedOff', 'absent']) {
    test(`disables the undo of ${state} when the rider joins another run`, async () => {
        const { id } = await academy.addRideEvent({ run, student, state });

        await startRun();

        assertFields(await readDocument('rideEvents', id), { state, previousState: null });
    });

    test(`ends a run whose rider is ${state}`, async () => {
        await academy.addRideEvent({ run, student, state });

        await endRun();

        assertFields(await readDocument('shuttleRuns', run.id), { status: 'ended' });
    });
}

test('adds a rider once on a retry, and keeps their old ride event', async () => {
    await academy.addRideEvent({ run, student, state: 'absent' });
    const id = generateId();

    await addRider({ id });
    await addRider({ id });

    const states = (await academy.listDocuments('rideEvents')).map(({ state }) => state);
    assert.deepEqual(states.sort(), ['absent', 'waiting']);
});

test('makes the added ride event the newest, even when the phone clock is slow', async () => {
    await academy.addRideEvent({ run, student, state: 'absent' });

    await addRider({ at: toInstant(Date.parse(run.startedAt) - MINUTE_MS) });

    assertFields(findNewestRide(await academy.listDocuments('rideEvents')), { state: 'waiting' });
});

test('refuses to end a run without the vehicle check', () =>
    assertRefusal(endRun(false), 'vehicleCheckRequired'));

test('refuses changes to an ended run', async () => {
    await endRun();

    await assertRefusal(addRider(), 'runEnded');
    await assertRefusal(reassignToOperator(), 'runEnded');
});

test('moves the control of a run to the staff member who takes it over', async () => {
    await reassignToOperator();

    const attendantId = academy.operator.authUserId;
    assertFields(await readDocument('shuttleRuns', run.id), { attendantId });
    await assertRefusal(addRider(), 'notAttendant');
    await assertRefusal(endRun(), 'notAttendant');
});
