import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS, MINUTE_MS, toInstant } from '@madang/domain/dates';
import { TUESDAY } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { assertFields } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

const LAST_TUESDAY = '2027-03-02';
const NEXT_TUESDAY = '2027-03-16';

let academy;
let piano;
let student;

beforeEach(async () => {
    academy = await createTestAcademy();
    piano = await academy.addClassSession();
    student = await academy.addStudent({ classIds: [piano.id] });
});

/** `offsetMs` is the tap time minus the server's time. */
const buildMark = (state, { offsetMs = 0, ...overrides } = {}) => ({
    classId: piano.id,
    date: TUESDAY,
    studentId: student.id,
    state,
    markedAt: toInstant(academy.clock.now() + offsetMs),
    ...overrides,
});

/** Returns the `errorCode` of each rejected mark, and the `status` of each other. */
const saveMarks = async (marks, member = academy.instructor) => {
    const { results } = await academy.callAs(member, 'saveAttendanceMarks', { marks });
    return results.map(({ status, errorCode }) => (status === 'rejected' ? errorCode : status));
};
const generateRows = (date) => academy.callAsInstructor('generateAttendanceRows', { date });
const readRow = ({ id } = student) => readDocument('attendance', `${piano.id}_${TUESDAY}_${id}`);
const listRowStates = async () =>
    (await academy.listDocuments('attendance')).map(({ date, state }) => `${date} ${state}`);
const runNotificationJobAfter = (durationMs) => {
    academy.clock.advanceTime(durationMs);
    return academy.functions.notifyAttendanceChanges.run();
};

test('generates one row for each enrolled student who is active and not on leave', async () => {
    const classIds = [piano.id];
    await academy.addStudent({ classIds: [] });
    await academy.addStudent({ classIds, status: 'withdrawn' });
    await academy.addStudent({ classIds, leaves: [{ startDate: TUESDAY, endDate: TUESDAY }] });

    await Promise.all([generateRows(TUESDAY), generateRows(TUESDAY)]);

    assert.deepEqual(await listRowStates(), [`${TUESDAY} expected`]);
});

test('generates no row for a future day', async () => {
    await generateRows(NEXT_TUESDAY);

    assert.deepEqual(await listRowStates(), []);
});

test('keeps a mark when the rows are generated', async () => {
    await saveMarks([buildMark('late')]);

    await generateRows(TUESDAY);

    assertFields(await readRow(), { state: 'late', markedBy: academy.instructor.authUserId });
});

test('keeps the marks of a moved class, and adds no row on its earlier weekdays', async () => {
    await saveMarks([buildMark('late', { date: LAST_TUESDAY }), buildMark('present')]);

    const classSessions = [{ ...piano, weekday: 4 }];
    await academy.callAsOperator('saveClassSessions', { classSessions });
    await generateRows('2027-03-04');

    assert.deepEqual(await listRowStates(), [`${LAST_TUESDAY} late`, `${TUESDAY} present`]);
});

test('generates one row after an enrollment is moved a week earlier', async () => {
    await academy.addStudent({ id: student.id, classIds: [piano.id], startDate: TUESDAY });
    await generateRows(LAST_TUESDAY);
    assert.deepEqual(await listRowStates(), []);

    await academy.callAsOperator('saveStudent', { student, effectiveDate: LAST_TUESDAY });
    await generateRows(LAST_TUESDAY);

    assert.deepEqual(await listRowStates(), [`${LAST_TUESDAY} expected`]);
});

for (const [age, offsetMs, expectedStatus, expectedState] of [
    ['newer', -1000, 'applied', 'absent'],
    ['older', -3000, 'superseded', 'present'],
]) {
    test(`reports the ${age} mark of a second device as ${expectedStatus}`, async () => {
        await saveMarks([buildMark('present', { offsetMs: -2000 })], academy.operator);

        assert.deepEqual(await saveMarks([buildMark('absent', { offsetMs })]), [expectedStatus]);
        assertFields(await readRow(), { state: expectedState });
    });
}

test('applies a mark from a slow clock to a row that was generated later', async () => {
    await generateRows(TUESDAY);

    await saveMarks([buildMark('present', { offsetMs: -10 * MINUTE_MS })]);

    assertFields(await readRow(), { state: 'present' });
});

test('does not let a mark from a fast clock lock its row', async () => {
    await saveMarks([buildMark('present', { offsetMs: 10 * MINUTE_MS })]);
    academy.clock.advanceTime(1000);

    await saveMarks([buildMark('late')], academy.operator);

    assertFields(await readRow(), { state: 'late' });
});

test('returns the time by which a client corrects its clock', async () => {
    const result = await academy.callAsInstructor('getServerTime');

    assert.deepEqual(result, { serverTimeMs: academy.clock.now() });
});

test('acknowledges a redelivered mark and changes nothing', async () => {
    const mark = buildMark('present', { offsetMs: 10 * MINUTE_MS });
    await saveMarks([mark]);
    const row = await readRow();
    academy.clock.advanceTime(MINUTE_MS);

    assert.deepEqual(await saveMarks([mark]), ['applied']);
    assert.deepEqual(await readRow(), row);
});

test('does not let a redelivered mark from a fast clock replace a later mark', async () => {
    const fastMark = buildMark('present', { offsetMs: 10 * MINUTE_MS });
    await saveMarks([fastMark]);
    academy.clock.advanceTime(1000);
    await saveMarks([buildMark('absent')], academy.operator);
    academy.clock.advanceTime(1000);

    assert.deepEqual(await saveMarks([fastMark]), ['superseded']);
    assertFields(await readRow(), { state: 'absent' });
});

test('applies the marks on both sides of a rejected one', async () => {
    const results = await saveMarks([
        buildMark('present', { offsetMs: -1000 }),
        buildMark('present', { date: NEXT_TUESDAY }),
        buildMark('late'),
    ]);

    assert.deepEqual(results, ['applied', 'futureAttendance', 'applied']);
    assert.deepEqual(await listRowStates(), [`${TUESDAY} late`]);
});

test('lets only an operator mark a row that is 8 days old', async () => {
    academy.clock.advanceTime(8 * DAY_MS);

    assert.deepEqual(await saveMarks([buildMark('late')]), ['attendanceLocked']);
    assert.deepEqual(await saveMarks([buildMark('late')], academy.operator), ['applied']);
});

test('adds a student who is not enrolled only as a guest', async () => {
    const guest = await academy.addStudent();
    const mark = buildMark('present', { studentId: guest.id });

    const results = await saveMarks([mark, { ...mark, kind: 'walkIn' }]);

    assert.deepEqual(results, ['notOnRoster', 'applied']);
    assertFields(await readRow(guest), { state: 'present', kind: 'walkIn' });
});

test('notifies once, with the tap time, when a row has been unchanged for 20 seconds', async () => {
    await saveMarks([buildMark('present', { offsetMs: -5 * MINUTE_MS })]);
    await runNotificationJobAfter(19_999);
    assert.deepEqual(await academy.listInbox(academy.parent), []);

    await runNotificationJobAfter(1);
    await runNotificationJobAfter(0);

    assert.deepEqual(await academy.listInbox(academy.parent, 'body'), [
        'Doyun Kim arrived for Piano A at 14:55.',
    ]);
});

for (const [description, states, intervalMs, expectedTypes] of [
    [
        'only the last state of a tap cycle',
        ['present', 'late', 'absent', 'excused'],
        10_000,
        ['attendanceExcused'],
    ],
    ['a repeated state once', ['absent', 'absent'], MINUTE_MS, ['attendanceAbsent']],
    ['a correction', ['late', 'expected'], MINUTE_MS, ['attendanceLate', 'attendanceCleared']],
]) {
    test(`notifies of ${description}`, async () => {
        for (const state of states) {
            await saveMarks([buildMark(state)]);
            await runNotificationJobAfter(intervalMs);
        }
        await runNotificationJobAfter(MINUTE_MS);

        assert.deepEqual(await academy.listInbox(academy.parent), expectedTypes);
    });
}

test('does not notify of a mark on an earlier day', async () => {
    await saveMarks([buildMark('present', { date: LAST_TUESDAY })]);

    await runNotificationJobAfter(MINUTE_MS);

    assert.deepEqual(await academy.listInbox(academy.parent), []);
});
