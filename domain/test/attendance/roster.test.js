import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMakeUpRefusal } from '../../src/attendance/makeUps.js';
import { buildRoster, findNextRow, listExpectedRows } from '../../src/attendance/roster.js';
import { combineDateAndTime } from '../../src/dates.js';
import {
    buildAbsenceReport,
    buildAttendanceRow,
    buildCancellation,
    buildClassSession,
    buildStudent,
    TUESDAY,
} from '../support/builders.js';

const WEDNESDAY = '2027-03-10';

const classSession = buildClassSession();
const student = buildStudent({ classIds: [classSession.id] });
const SOURCES = {
    date: TUESDAY,
    classSessions: [classSession],
    students: [student],
    attendanceRows: [],
    cancellations: [],
    absenceReports: [],
};

const changeClass = (fields) => ({ classSessions: [{ ...classSession, ...fields }] });
const changeStudent = (fields) => ({
    students: [buildStudent({ id: student.id, classIds: student.classIds, ...fields })],
});
const storeRow = (fields) => ({
    attendanceRows: [buildAttendanceRow({ classSession, student, ...fields })],
});
const reportAbsence = (fields) => ({
    absenceReports: [buildAbsenceReport({ studentId: student.id, ...fields })],
});
const cancelClass = (classId) => ({ cancellations: [buildCancellation({ classId })] });

const LEAVES = [{ startDate: TUESDAY, endDate: TUESDAY }];
const CLOSURE = cancelClass(null);
const LATE_MARK = storeRow({ state: 'late' });
const BOOKING = { ...changeStudent({ classIds: [] }), ...storeRow({ makeUpForId: 'absence' }) };

for (const [behavior, changes, expectedStates] of [
    ['expects an enrolled student', [], ['expected']],
    ['expects nobody on another weekday', [{ date: WEDNESDAY }], []],
    ['expects nobody on a closed day', [CLOSURE], []],
    ['expects nobody in a cancelled class', [cancelClass(classSession.id)], []],
    ['ignores the cancellation of another class', [cancelClass('other')], ['expected']],
    [
        'omits a class before it took its weekday',
        [changeClass({ weekdayStartDate: WEDNESDAY })],
        [],
    ],
    ['omits a student before their enrollment', [changeStudent({ startDate: WEDNESDAY })], []],
    ['omits a student on leave', [changeStudent({ leaves: LEAVES })], []],
    ['omits the unmarked row of a moved class', [storeRow(), changeClass({ weekday: 4 })], []],
    ['keeps a mark after its class moved', [LATE_MARK, changeClass({ weekday: 4 })], ['late']],
    [
        'keeps a mark after a withdrawal',
        [LATE_MARK, changeStudent({ status: 'withdrawn' })],
        ['late'],
    ],
    ['shows a reported absence as excused', [reportAbsence()], ['excused']],
    ['keeps a reported absence on a generated row', [reportAbsence(), storeRow()], ['excused']],
    ['ranks a staff mark above a report', [reportAbsence(), LATE_MARK], ['late']],
    ['expects a child who is not riding', [reportAbsence({ kind: 'notRiding' })], ['expected']],
    ['ignores the report of another child', [reportAbsence({ studentId: 'other' })], ['expected']],
    ['shows a booked make-up', [BOOKING], ['expected']],
    ['omits a booked make-up on a closed day', [BOOKING, CLOSURE], []],
]) {
    test(behavior, () => {
        const states = buildRoster(Object.assign({}, SOURCES, ...changes)).map((row) => row.state);

        assert.deepEqual(states, expectedStates);
    });
}

test('builds the same roster before and after the rows are stored', () => {
    const attendanceRows = listExpectedRows(SOURCES);

    assert.deepEqual(buildRoster({ ...SOURCES, attendanceRows }), buildRoster(SOURCES));
});

for (const [description, changes, expectedRefusal] of [
    ['a free seat', {}, null],
    ['today', { today: TUESDAY }, 'makeUpDateUnavailable'],
    ['a closed day', CLOSURE, 'makeUpDateUnavailable'],
    ['a day of leave', { student: buildStudent({ leaves: LEAVES }) }, 'makeUpDateUnavailable'],
    ['an enrolled student', { student }, 'alreadyInClass'],
    ['a booked last seat', storeRow({ student: buildStudent(), makeUpForId: 'id' }), 'classFull'],
]) {
    test(`getMakeUpRefusal returns ${expectedRefusal} for ${description}`, () => {
        const slot = {
            ...SOURCES,
            today: '2027-03-08',
            student: buildStudent(),
            classSession: { ...classSession, capacity: 2 },
        };

        assert.equal(getMakeUpRefusal({ ...slot, ...changes }), expectedRefusal);
    });
}

for (const [time, expectedDate] of [
    ['10:00', TUESDAY],
    ['15:01', '2027-03-11'],
]) {
    test(`finds the next class on ${expectedDate} at ${time} on ${TUESDAY}`, () => {
        const rows = [TUESDAY, '2027-03-11'].map((date) => ({
            date,
            start: '15:00',
            state: 'expected',
        }));

        assert.equal(findNextRow(rows, combineDateAndTime(TUESDAY, time)).date, expectedDate);
    });
}
