import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import {
    buildAbsenceReport,
    buildAttendanceRow,
    buildCancellation,
    TUESDAY,
} from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { assertRefusal } from '../support/assertions.js';
import { db } from '../support/backend.js';

const THURSDAY = '2027-03-11';
const NEXT_THURSDAY = '2027-03-18';

let academy;
let student;
let absence;
let thursdayClass;

beforeEach(async () => {
    academy = await createTestAcademy();
    const classSession = await academy.addClassSession();
    thursdayClass = await academy.addClassSession({ weekday: 4, capacity: 1 });
    student = await academy.addStudent({ classIds: [classSession.id] });
    absence = buildAttendanceRow({ classSession, student, date: TUESDAY, state: 'excused' });
    await academy.addDocument('attendance', absence);
});

const bookMakeUp = (date) =>
    academy.callAsInstructor('bookMakeUp', {
        studentId: student.id,
        absence,
        classId: thursdayClass.id,
        date,
    });
const getBookingId = (date) => `${thursdayClass.id}_${date}_${student.id}`;
const cancelMakeUp = (date) =>
    academy.callAsInstructor('cancelMakeUp', { attendanceId: getBookingId(date) });
const setRowState = (id, state) => db.doc(`attendance/${id}`).update({ state });
const listBookedDates = async () =>
    (await academy.listDocuments('attendance'))
        .filter(({ kind }) => kind === 'makeUp')
        .map(({ date }) => date);

test('books a make-up', async () => {
    await bookMakeUp(THURSDAY);

    assert.deepEqual(await listBookedDates(), [THURSDAY]);
});

test('notifies the family of a booked make-up', async () => {
    await bookMakeUp(THURSDAY);

    assert.deepEqual(await academy.listInbox(academy.parent), ['makeUpBooked']);
});

test('accepts an absence that a guardian reported', async () => {
    await setRowState(absence.id, 'expected');
    await academy.addDocument('absenceReports', buildAbsenceReport({ studentId: student.id }));

    await assert.doesNotReject(bookMakeUp(THURSDAY));
});

test('refuses an absence that is not excused', async () => {
    await setRowState(absence.id, 'absent');

    await assertRefusal(bookMakeUp(THURSDAY), 'absenceNotExcused');
});

test('refuses a class without a free seat', async () => {
    await academy.addStudent({ classIds: [thursdayClass.id] });

    await assertRefusal(bookMakeUp(THURSDAY), 'classFull');
});

test('refuses a second make-up for one absence', async () => {
    await bookMakeUp(THURSDAY);

    await assertRefusal(bookMakeUp(NEXT_THURSDAY), 'makeUpAlreadyBooked');
});

test('replaces a make-up whose class is no longer held', async () => {
    await bookMakeUp(THURSDAY);
    const closure = buildCancellation({ startDate: THURSDAY, endDate: THURSDAY });
    await academy.addDocument('classCancellations', closure);

    await bookMakeUp(NEXT_THURSDAY);

    assert.deepEqual(await listBookedDates(), [NEXT_THURSDAY]);
});

test('cancels a make-up', async () => {
    await bookMakeUp(THURSDAY);

    await cancelMakeUp(THURSDAY);

    assert.deepEqual(await listBookedDates(), []);
});

test('notifies the family of a cancelled make-up', async () => {
    await bookMakeUp(THURSDAY);

    await cancelMakeUp(THURSDAY);

    assert.deepEqual(await academy.listInbox(academy.parent), ['makeUpBooked', 'makeUpCancelled']);
});

test('refuses to cancel a marked make-up', async () => {
    await bookMakeUp(THURSDAY);
    await setRowState(getBookingId(THURSDAY), 'present');

    await assertRefusal(cancelMakeUp(THURSDAY), 'makeUpAlreadyMarked');
});
