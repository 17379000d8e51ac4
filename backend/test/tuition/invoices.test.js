import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { getCurrentInstant, MINUTE_MS } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

let academy;

beforeEach(async () => {
    academy = await createTestAcademy();
});

const buildCharge = async (overrides) => ({
    id: generateId(),
    studentId: (await academy.addStudent()).id,
    amountKrw: 150_000,
    dueDate: '2027-04-05',
    memo: 'Recital',
    ...overrides,
});

/** Calls `name` for `invoice`, and returns the stored result. */
const changeInvoice = async (name, invoice, overrides) => {
    const input = { id: generateId(), invoiceId: invoice.id, method: 'cash', reason: 'Mistake' };
    await academy.callAsOperator(name, { ...input, ...overrides });
    return readDocument('invoices', invoice.id);
};

test('creates an unpaid invoice', async () => {
    const invoice = await buildCharge();

    await academy.callAsOperator('createInvoice', { invoice });

    const expectedFields = { ...invoice, status: 'unpaid', billingMonth: '2027-04' };
    assertFields(await readDocument('invoices', invoice.id), expectedFields);
});

test('notifies the family once of a retried invoice', async () => {
    const invoice = await buildCharge();

    await academy.callAsOperator('createInvoice', { invoice });
    await academy.callAsOperator('createInvoice', { invoice });

    assert.deepEqual(await academy.listInbox(academy.parent), ['invoiceCreated']);
});

test('refuses an id that would block the monthly invoice of another student', async () => {
    const invoice = await buildCharge({ id: 'otherStudent_2027-04' });

    await assertRefusal(academy.callAsOperator('createInvoice', { invoice }), 'idConflict');
});

test('records each manual method with its own receipt number', async () => {
    for (const [index, method] of ['cash', 'transfer', 'card', 'voucher'].entries()) {
        const invoice = await academy.addInvoice();

        assertFields(await changeInvoice('recordManualPayment', invoice, { method }), {
            status: 'paid',
            method,
            paidAt: getCurrentInstant(academy.clock),
            receiptNumber: `2027-00000${index + 1}`,
        });
    }
});

for (const [name, status, expectedFields] of [
    ['cancelInvoice', 'unpaid', { status: 'cancelled' }],
    ['cancelInvoice', 'failed', { status: 'cancelled' }],
    ['revertManualPayment', 'paid', { status: 'unpaid', method: null, receiptNumber: null }],
]) {
    test(`changes ${status} to ${expectedFields.status} on ${name}`, async () => {
        const invoice = await academy.addInvoice({ status });

        assertFields(await changeInvoice(name, invoice), expectedFields);
    });
}

for (const [name, fields, errorCode] of [
    ['cancelInvoice', { status: 'paid' }, 'invoicePaid'],
    ['cancelInvoice', { status: 'pending' }, 'paymentPending'],
    ['recordManualPayment', { status: 'paid' }, 'invoicePaid'],
    ['recordManualPayment', { status: 'cancelled' }, 'invoiceCancelled'],
    ['revertManualPayment', { status: 'paid', method: 'online' }, 'paymentNotRevertible'],
    ['resetPendingInvoice', { status: 'paid' }, 'invoiceNotResettable'],
]) {
    test(`refuses ${name} for an invoice that is ${Object.values(fields).join(' ')}`, async () => {
        await assertRefusal(changeInvoice(name, await academy.addInvoice(fields)), errorCode);
    });
}

test('logs who reverted a payment, and why', async () => {
    const invoice = await academy.addInvoice({ status: 'paid' });

    await changeInvoice('revertManualPayment', invoice, { reason: 'Wrong child' });

    const [{ actorId, details }] = await academy.listDocuments('auditLogs');
    assert.equal(actorId, academy.operator.authUserId);
    assertFields(details, { invoiceId: invoice.id, reason: 'Wrong child' });
});

test('resets an invoice only once it has been pending for over 30 minutes', async () => {
    const pendingSince = getCurrentInstant(academy.clock);
    const invoice = await academy.addInvoice({ status: 'pending', pendingSince });
    academy.clock.advanceTime(30 * MINUTE_MS);
    await assertRefusal(changeInvoice('resetPendingInvoice', invoice), 'invoiceNotResettable');

    academy.clock.advanceTime(1);

    assertFields(await changeInvoice('resetPendingInvoice', invoice), { status: 'unpaid' });
});

test('records a partial refund once on a retry', async () => {
    const invoice = await academy.addInvoice({ status: 'paid' });
    const refund = { id: generateId(), amountKrw: 50_000 };

    await changeInvoice('recordRefund', invoice, refund);

    assertFields(await changeInvoice('recordRefund', invoice, refund), { refundedKrw: 50_000 });
});

test('refunds at most the remaining amount', async () => {
    const invoice = await academy.addInvoice({ status: 'paid', amountKrw: 900, refundedKrw: 400 });
    const recordRefund = (amountKrw) => changeInvoice('recordRefund', invoice, { amountKrw });

    await assertRefusal(recordRefund(501), 'refundTooLarge', { refundableKrw: 500 });
    assertFields(await recordRefund(500), { refundedKrw: 900 });
});

test('clears a refund that is due without refunding the invoice itself', async () => {
    const invoice = await academy.addInvoice({ status: 'paid', refundDueKrw: 150_000 });

    const result = await changeInvoice('recordRefund', invoice, { amountKrw: 150_000 });

    assertFields(result, { status: 'paid', refundDueKrw: 0, refundedKrw: 0 });
});

test('stores the bank account on the academy', async () => {
    const bankAccount = { bankName: 'Hana', accountNumber: '000-000000-01', holderName: 'Hanbit' };

    await academy.callAsOperator('saveBankAccount', { bankAccount });

    assertFields(await readDocument('academies', academy.id), { bankAccount });
});
