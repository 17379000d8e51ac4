import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { generateId } from '@madang/domain/ids';
import {
    buildAttendanceRow,
    buildInvite,
    buildNotification,
    TUESDAY,
} from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

const NEXT_TUESDAY = '2027-03-16';

let academy;
let fullClass;
let student;

beforeEach(async () => {
    academy = await createTestAcademy();
    fullClass = await academy.addClassSession({ capacity: 1 });
    student = await academy.addStudent({ classIds: [fullClass.id], careNote: 'Nut allergy' });
});

const buildNewcomer = (overrides) => ({
    id: generateId(),
    name: 'Haeun Lee',
    birthDate: '2018-01-02',
    classIds: [fullClass.id],
    ...overrides,
});
const saveStudent = (fields, effectiveDate) =>
    academy.callAsOperator('saveStudent', { student: fields, effectiveDate });
const callForStudent = (name, input) =>
    academy.callAsOperator(name, { studentId: student.id, ...input });
const reenrollStudent = () =>
    callForStudent('reenrollStudent', { classIds: [fullClass.id], effectiveDate: TUESDAY });
const removeParent = () =>
    callForStudent('removeGuardian', { guardianId: academy.parent.authUserId });
const addParentInvite = (overrides) =>
    academy.addDocument(
        'invites',
        buildInvite({ role: 'parent', studentIds: [student.id], ...overrides }),
    );

test('adds a student of any age', async () => {
    const adult = buildNewcomer({ birthDate: '1960-01-02', classIds: [] });

    await saveStudent(adult);

    assertFields(await readDocument('students', adult.id), { ...adult, status: 'active' });
});

test('keeps the omitted and server-owned fields on an edit', async () => {
    const { id, birthDate, classIds } = student;

    await saveStudent({ id, birthDate, classIds, name: 'Doyun Lee', guardianIds: ['other'] });

    assert.deepEqual(await readDocument('students', id), { ...student, name: 'Doyun Lee' });
});

test('frees a seat from the effectiveDate of a class change', async () => {
    await saveStudent({ ...student, classIds: [] }, NEXT_TUESDAY);

    await assertRefusal(saveStudent(buildNewcomer(), '2027-03-15'), 'classFull');
    await assert.doesNotReject(saveStudent(buildNewcomer(), NEXT_TUESDAY));
});

test('refuses to move the start of an enrollment to a date on which the class is full', async () => {
    const newcomer = buildNewcomer();
    await saveStudent({ ...student, classIds: [] }, NEXT_TUESDAY);
    await saveStudent(newcomer, NEXT_TUESDAY);

    await assertRefusal(saveStudent(newcomer, TUESDAY), 'classFull');
});

test('keeps the history of a withdrawn student', async () => {
    const row = buildAttendanceRow({ classSession: fullClass, student, state: 'present' });
    await academy.addDocument('attendance', row);

    await callForStudent('withdrawStudent');

    assertFields(await readDocument('students', student.id), { status: 'withdrawn' });
    assert.deepEqual(await academy.listDocuments('attendance'), [row]);
});

test('gives the seat of a withdrawn student to a newcomer', async () => {
    await callForStudent('withdrawStudent');

    await assert.doesNotReject(saveStudent(buildNewcomer()));
    await assertRefusal(reenrollStudent(), 'classFull');
});

test('re-enrolls a withdrawn student', async () => {
    await callForStudent('withdrawStudent');

    await reenrollStudent();

    assert.deepEqual(await readDocument('students', student.id), student);
});

for (const name of ['withdrawStudent', 'deleteStudent']) {
    test(`refuses ${name} for a rider of a running run`, async () => {
        await academy.addRideEvent({ run: await academy.addShuttleRun(), student });

        await assertRefusal(callForStudent(name), 'studentInRun');

        assert.deepEqual(await readDocument('students', student.id), student);
    });
}

for (const [status, expectedStatus] of [
    ['paid', 'paid'],
    ['unpaid', 'cancelled'],
    ['pending', 'cancelled'],
]) {
    test(`keeps the ${status} invoice of a deleted student, anonymized and ${expectedStatus}`, async () => {
        const { id, amountKrw } = await academy.addInvoice({ student, status, memo: 'For Doyun' });

        await callForStudent('deleteStudent');

        assertFields(await readDocument('invoices', id), {
            status: expectedStatus,
            amountKrw,
            studentId: null,
            studentName: null,
            memo: '',
        });
    });
}

test('keeps an invite valid for the sibling of a deleted student', async () => {
    const { id } = await addParentInvite({ studentIds: [student.id, 'sibling'] });

    await callForStudent('deleteStudent');

    assertFields(await readDocument('invites', id), { status: 'open', studentIds: ['sibling'] });
});

test('removes a guardian with their notifications about the child', async () => {
    const fields = { recipientId: academy.parent.authUserId, subjectIds: [student.id] };
    await academy.addDocument('notifications', buildNotification(fields));

    await removeParent();

    assertFields(await readDocument('students', student.id), { guardianIds: [] });
    assert.deepEqual(await academy.listInbox(academy.parent), []);
});

test('revokes only the invites that a removed guardian made', async () => {
    const parentInvite = await addParentInvite({ createdBy: academy.parent.authUserId });
    const operatorInvite = await addParentInvite({ createdBy: academy.operator.authUserId });

    await removeParent();

    assertFields(await readDocument('invites', parentInvite.id), { status: 'revoked' });
    assertFields(await readDocument('invites', operatorInvite.id), { status: 'open' });
});
