import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import { buildStudent, buildTuitionPlan } from '@madang/domain/test/builders';
import map from 'lodash/map.js';
import times from 'lodash/times.js';

import { createMissingDocuments } from '../../src/core/bulkWrites.js';
import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { db, failBulkWrite } from '../support/backend.js';
import { captureLogs } from '../support/logs.js';

let academy;

beforeEach(async () => {
    academy = await createTestAcademy();
});

const savePlan = ({ id }, plan) =>
    academy.callAsOperator('saveTuitionPlan', { studentId: id, plan });
const addStudentWithPlan = async (overrides) => {
    const student = await academy.addStudent(overrides);
    await savePlan(student, { monthlyFeeKrw: 150_000, billingDay: 25 });
    return student;
};
const billStudents = (students, amountKrw = 150_000) =>
    academy.callAsOperator('billMonth', {
        billingMonth: '2027-02',
        charges: students.map(({ id }) => ({ studentId: id, amountKrw })),
    });
const listBilledStudentIds = async () =>
    map(await academy.listDocuments('invoices'), 'studentId').sort();

test('leaves three invoices after billing piano twice', async () => {
    const pianoFields = { classIds: [(await academy.addClassSession({ program: 'Piano' })).id] };
    const artFields = { classIds: [(await academy.addClassSession({ program: 'Art' })).id] };
    const active = await Promise.all(times(3, () => addStudentWithPlan(pianoFields)));
    const withdrawn = await addStudentWithPlan({ ...pianoFields, status: 'withdrawn' });
    await Promise.all(times(2, () => addStudentWithPlan(artFields)));

    assert.deepEqual(await billStudents([...active, withdrawn]), { createdCount: 3 });
    assert.deepEqual(await billStudents([...active, withdrawn]), { createdCount: 0 });
    assert.deepEqual(await listBilledStudentIds(), map(active, 'id').sort());
});

test('bills the confirmed amount, due on the last day of February for billingDay 31', async () => {
    const student = await academy.addStudent();
    await savePlan(student, { monthlyFeeKrw: 150_000, billingDay: 31 });

    await billStudents([student], 90_000);

    const [invoice] = await academy.listDocuments('invoices');
    assertFields(invoice, {
        id: `${student.id}_2027-02`,
        amountKrw: 90_000,
        dueDate: '2027-02-28',
    });
});

test('skips a student whose plan was removed', async () => {
    const student = await addStudentWithPlan();

    await savePlan(student, null);

    assert.deepEqual(await billStudents([student]), { createdCount: 0 });
});

test('bills and notifies 1,000 students once when interrupted and run again', async (testContext) => {
    const fields = { academyId: academy.id, guardianIds: [academy.parent.authUserId] };
    const students = times(1000, () => buildStudent(fields));
    const plans = students.map((student) => buildTuitionPlan({ student }));
    await createMissingDocuments(db, 'students', students);
    await createMissingDocuments(db, 'tuitionPlans', plans);
    captureLogs(testContext);
    failBulkWrite(testContext, 3);
    await assertRefusal(billStudents(students), 'unexpected');

    const { createdCount } = await billStudents(students);

    assert.ok(createdCount > 0 && createdCount < 1000, `createdCount=${createdCount}`);
    assert.deepEqual(await listBilledStudentIds(), map(students, 'id').sort());
    assert.equal((await academy.listInbox(academy.parent)).length, 1000);
});

test('charges each student of a class once on a retry', async () => {
    const classId = (await academy.addClassSession()).id;
    const enrolled = await Promise.all(times(2, () => academy.addStudent({ classIds: [classId] })));
    await academy.addStudent({ classIds: [] });
    const charge = { id: generateId(), classId, amountKrw: 30_000, dueDate: '2027-03-25' };

    await academy.callAsOperator('createClassInvoices', { charge });
    await academy.callAsOperator('createClassInvoices', { charge });

    assert.deepEqual(await listBilledStudentIds(), map(enrolled, 'id').sort());
});

test('sends a family one reminder for all its unpaid and failed invoices', async () => {
    const statusesByName = { Arin: 'unpaid', Doyun: 'failed', Haeun: 'paid', Jiho: 'pending' };
    for (const [name, status] of Object.entries(statusesByName)) {
        const student = await academy.addStudent({ name });
        await academy.addInvoice({ student, status, amountKrw: 100_000 });
    }

    await academy.callAsOperator('remindUnpaid');

    assert.deepEqual(await academy.listInbox(academy.parent, 'body'), [
        '₩200,000 is unpaid for Arin, Doyun.',
    ]);
});

test('reminds a family at most once a day', async () => {
    await academy.addInvoice({ student: await academy.addStudent() });
    await academy.callAsOperator('remindUnpaid');
    assert.deepEqual(await academy.callAsOperator('remindUnpaid'), { notifiedCount: 0 });

    academy.clock.advanceTime(DAY_MS);

    assert.deepEqual(await academy.callAsOperator('remindUnpaid'), { notifiedCount: 1 });
});
