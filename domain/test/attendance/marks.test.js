import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMarkRefusal } from '../../src/attendance/marks.js';
import { overlayMarks } from '../../src/attendance/overlay.js';
import { resolveMark } from '../../src/attendance/resolveMark.js';
import { countAttendance, getNextAttendanceState } from '../../src/attendance/states.js';
import { combineDateAndTime } from '../../src/dates.js';
import {
    buildAttendanceRow,
    buildClassSession,
    buildMember,
    buildStudent,
    TUESDAY,
} from '../support/builders.js';
import { testFunction } from '../support/tables.js';

const SERVER_INSTANT = combineDateAndTime(TUESDAY, '15:00');

const member = buildMember({ role: 'instructor' });
const classSession = buildClassSession();
const student = buildStudent({ classIds: [classSession.id] });

const buildMark = (state, time) => ({
    classId: classSession.id,
    date: TUESDAY,
    studentId: student.id,
    state,
    markedAt: combineDateAndTime(TUESDAY, time),
});
const applyMark = (mark, overrides) =>
    resolveMark({
        mark,
        member,
        serverInstant: SERVER_INSTANT,
        classSession,
        student,
        ...overrides,
    });

testFunction(getNextAttendanceState, [
    ['expected', 'present'],
    ['present', 'late'],
    ['late', 'absent'],
    ['absent', 'excused'],
    ['excused', 'present'],
]);

test('counts three present and one late as four entered', () => {
    const states = ['present', 'present', 'present', 'late', 'absent', 'excused', 'expected'];

    const { total, entered, absent } = countAttendance(states.map((state) => ({ state })));

    assert.deepEqual({ total, entered, absent }, { total: 7, entered: 4, absent: 1 });
});

testFunction(getMarkRefusal, [
    [{ date: '2027-03-02', today: TUESDAY, role: 'instructor' }, null],
    [{ date: '2027-03-01', today: TUESDAY, role: 'instructor' }, 'attendanceLocked'],
    [{ date: '2027-03-01', today: TUESDAY, role: 'operator' }, null],
    [{ date: '2027-03-10', today: TUESDAY, role: 'operator' }, 'futureAttendance'],
]);

for (const [time, expectedStatus] of [
    ['15:11', 'applied'],
    ['15:09', 'superseded'],
]) {
    test(`reports a capped mark of ${time} as ${expectedStatus} after a capped mark of 15:10`, () => {
        const { updatedRow: storedRow } = applyMark(buildMark('present', '15:10'));

        const { result } = applyMark(buildMark('late', time), { storedRow });

        assert.equal(result.status, expectedStatus);
    });
}

test('applies a queued mark whose class has since moved to another weekday', () => {
    const movedClass = {
        ...classSession,
        weekday: 4,
        previousWeekday: 2,
        weekdayStartDate: TUESDAY,
    };

    const { result } = applyMark(buildMark('present', '14:00'), { classSession: movedClass });

    assert.equal(result.status, 'applied');
});

const presentRow = buildAttendanceRow({
    classSession,
    student,
    state: 'present',
    markedAt: SERVER_INSTANT,
});

for (const [behavior, time, overrides, expectedStates] of [
    ['overlays a newer queued mark', '15:01', {}, ['late']],
    ['ignores an older queued mark', '14:59', {}, ['present']],
    ['creates the row of a queued mark', '14:59', { attendanceRows: [] }, ['late']],
    [
        'drops the queued mark of a deleted student',
        '14:59',
        { attendanceRows: [], students: [] },
        [],
    ],
]) {
    test(behavior, () => {
        const states = overlayMarks({
            attendanceRows: [presentRow],
            marks: [buildMark('late', time)],
            classSessions: [classSession],
            students: [student],
            ...overrides,
        }).map(({ state }) => state);

        assert.deepEqual(states, expectedStates);
    });
}
