import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findInstructorConflict, findRoomConflict } from '../../src/classes/conflicts.js';
import { classSessionSchema } from '../../src/classes/schemas.js';
import {
    getHourRange,
    groupOverlappingClasses,
    sortByWeeklyOrder,
} from '../../src/classes/timetable.js';
import { buildClassSession } from '../support/builders.js';
import { testFunction, testSchema } from '../support/tables.js';

const existing = buildClassSession({ weekday: 2, start: '15:00', end: '16:00', room: 'Room 1' });

for (const [description, fields, hasInstructorConflict, hasRoomConflict] of [
    ['starts at its end', { start: '16:00', end: '17:00' }, false, false],
    ['ends at its start', { start: '14:00', end: '15:00' }, false, false],
    ['overlaps it by a minute', { start: '15:59', end: '17:00' }, true, true],
    ['contains it', { start: '14:00', end: '17:00' }, true, true],
    ['is the same class', { id: existing.id }, false, false],
    ['is on another weekday', { weekday: 3 }, false, false],
    ['has another instructor', { instructorId: 'other' }, false, true],
    ['has another room', { room: 'Room 2' }, true, false],
]) {
    test(`finds the conflicts of a class with a candidate that ${description}`, () => {
        const candidate = buildClassSession(fields);

        assert.equal(Boolean(findInstructorConflict(candidate, [existing])), hasInstructorConflict);
        assert.equal(Boolean(findRoomConflict(candidate, [existing])), hasRoomConflict);
    });
}

test('finds no room conflict between classes without a room', () => {
    const candidate = buildClassSession({ room: '' });

    assert.equal(findRoomConflict(candidate, [buildClassSession({ room: '' })]), undefined);
});

testSchema('a class from 15:00', classSessionSchema, existing, [
    [{ end: '15:00' }, 'end: endBeforeStart'],
    [{ capacity: 0 }, 'capacity: invalidCapacity'],
    [{ capacity: 1 }, null],
    [{ capacity: 100 }, null],
    [{ capacity: 101 }, 'capacity: invalidCapacity'],
]);

test('groups classes that overlap through another class', () => {
    const blocks = groupOverlappingClasses([
        { start: '17:00', end: '18:00' },
        { start: '14:00', end: '17:00' },
        { start: '14:30', end: '15:00' },
        { start: '16:00', end: '16:30' },
    ]);

    const summaries = blocks.map(
        (block) => `${block.start}–${block.end} ${block.classSessions.length}`,
    );
    assert.deepEqual(summaries, ['14:00–17:00 3', '17:00–18:00 1']);
});

test('sorts Sunday after Monday', () => {
    const [first] = sortByWeeklyOrder([{ weekday: 0 }, { weekday: 1 }]);

    assert.equal(first.weekday, 1);
});

testFunction(getHourRange, [
    [[], { startHour: 14, endHour: 18 }],
    [[{ start: '09:30', end: '20:10' }], { startHour: 9, endHour: 21 }],
]);
