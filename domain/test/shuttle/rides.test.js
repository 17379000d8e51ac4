import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toInstant } from '../../src/dates.js';
import {
    findNearestGroup,
    groupRidersByClassTime,
    isReportedNotRiding,
} from '../../src/shuttle/riderGroups.js';
import { DIRECTIONS, getRemainingUndoMs, getRideChanges } from '../../src/shuttle/rides.js';
import { getStopId } from '../../src/shuttle/stops.js';
import {
    buildAbsenceReport,
    buildRideEvent,
    buildShuttleRoute,
    buildStudent,
    TUESDAY,
} from '../support/builders.js';
import { testFunction } from '../support/tables.js';

const getChangesAfter = (rideEvent, state, elapsedMs) =>
    getRideChanges(rideEvent, { state, at: toInstant(Date.parse(rideEvent.at) + elapsedMs) });

for (const [fromState, state, elapsedMs, isAllowed] of [
    ['waiting', 'onBoard', 0, true],
    ['waiting', 'absent', 0, true],
    ['onBoard', 'droppedOff', -60_000, true],
    ['waiting', 'droppedOff', 0, false],
    ['absent', 'onBoard', 0, false],
    ['droppedOff', 'waiting', 0, false],
    ['onBoard', 'waiting', 120_000, true],
    ['onBoard', 'waiting', 120_001, false],
    ['onBoard', 'waiting', -1, false],
]) {
    test(`${isAllowed ? 'allows' : 'refuses'} ${fromState} to ${state} after ${elapsedMs} ms`, () => {
        const changes = getChangesAfter(buildRideEvent({ state: fromState }), state, elapsedMs);

        assert.equal(changes !== null, isAllowed);
    });
}

test('refuses a chained undo', () => {
    const droppedOff = buildRideEvent({ state: 'droppedOff' });
    const undone = { ...droppedOff, ...getChangesAfter(droppedOff, 'onBoard', 1000) };

    assert.equal(getChangesAfter(undone, 'waiting', 1000), null);
});

for (const [state, elapsedMs, expectedMs] of [
    ['onBoard', 30_000, 90_000],
    ['onBoard', 150_000, 0],
    ['waiting', 0, 0],
]) {
    test(`leaves ${expectedMs} ms to undo ${state} after ${elapsedMs} ms`, () => {
        const rideEvent = buildRideEvent({ state, at: toInstant(0) });

        assert.equal(getRemainingUndoMs(rideEvent, elapsedMs), expectedMs);
    });
}

testFunction(getStopId, [
    [{ shuttleStopId: 'park', toHomeStopId: null }, 'toHome', 'park'],
    [{ shuttleStopId: 'park', toHomeStopId: 'library' }, 'toHome', 'library'],
    [{ shuttleStopId: 'park', toHomeStopId: 'library' }, 'toAcademy', 'park'],
]);

const groupRiders = (direction) => {
    const route = buildShuttleRoute();
    const riders = ['noClass', 'oneClass', 'twoClasses'].map((id) =>
        buildStudent({ id, shuttleStopId: route.stops[0].id }),
    );
    const rosterRows = [
        { studentId: 'oneClass', start: '15:00', end: '16:00' },
        { studentId: 'twoClasses', start: '14:00', end: '15:00' },
        { studentId: 'twoClasses', start: '16:00', end: '17:00' },
    ];
    const students = [buildStudent({ id: 'noStop' }), ...riders];
    return groupRidersByClassTime({ route, direction, students, rosterRows });
};

for (const [direction, expectedGroups] of [
    ['toAcademy', ['14:00 twoClasses', '15:00 oneClass', 'null noClass']],
    ['toHome', ['16:00 oneClass', '17:00 twoClasses', 'null noClass']],
]) {
    test(`groups the students of a route by class time, for ${direction}`, () => {
        const groups = groupRiders(direction).map(
            ({ time, students }) => `${time} ${students.map(({ id }) => id)}`,
        );

        assert.deepEqual(groups, expectedGroups);
    });
}

for (const [currentTime, expectedGroup] of [
    ['14:10', 'toAcademy 15:00'],
    ['14:40', 'toAcademy 15:00'],
    ['16:05', 'toHome 16:00'],
]) {
    test(`selects the group ${expectedGroup} at ${currentTime}`, () => {
        const { direction, time } = findNearestGroup(DIRECTIONS.flatMap(groupRiders), currentTime);

        assert.equal(`${direction} ${time}`, expectedGroup);
    });
}

test('selects no group on a day without classes', () => {
    assert.equal(findNearestGroup([{ time: null, students: [] }], '14:40'), undefined);
});

for (const kind of ['absent', 'notRiding']) {
    test(`counts a report of the kind ${kind} as not riding, on its dates only`, () => {
        const reports = [buildAbsenceReport({ kind, studentId: 'student', endDate: TUESDAY })];

        assert.equal(isReportedNotRiding(reports, 'student', TUESDAY), true);
        assert.equal(isReportedNotRiding(reports, 'student', '2027-03-10'), false);
    });
}
