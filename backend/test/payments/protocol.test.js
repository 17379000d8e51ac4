import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { MINUTE_MS } from '@madang/domain/dates';
import times from 'lodash/times.js';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { db, readDocument } from '../support/backend.js';
import { captureLogs } from '../support/logs.js';
import { createPaymentAcademy, generateSecret } from './createPaymentAcademy.js';

let academy;
let invoice;
let order;

beforeEach(async () => {
    academy = await createPaymentAcademy();
    invoice = await academy.addInvoice({ student: await academy.addStudent(), amountKrw: 150_000 });
    order = await academy.startPayment(invoice);
});

const assertInvoice = async (expectedFields) =>
    assertFields(await readDocument('invoices', invoice.id), expectedFields);

test('returns the url of a checkout for the amount of the invoice, not of the input', async () => {
    const input = { invoiceId: invoice.id, amountKrw: 1 };

    const { url } = await academy.callAs(academy.parent, 'startPayment', input);

    const checkoutOrder = academy.orders.find(({ attemptId }) => url.endsWith(attemptId));
    assert.equal(checkoutOrder.amountKrw, 150_000);
});

test('goes to pending on return, and to paid on confirmation', async () => {
    await fetch(order.returnUrl);
    await assertInvoice({ status: 'pending', paidAt: null });

    await academy.sendConfirmation(order, 'approved');

    await assertInvoice({ status: 'paid', method: 'online', paymentRef: order.attemptId });
});

test('goes to failed on a decline, and can be paid again', async () => {
    await academy.sendConfirmation(order, 'declined');
    await assertInvoice({ status: 'failed' });

    await academy.sendConfirmation(await academy.startPayment(invoice), 'approved');

    await assertInvoice({ status: 'paid' });
});

test('stays unpaid when the payer leaves the checkout', async () => {
    assert.equal((await fetch(order.cancelUrl)).status, 200);
    await assertInvoice({ status: 'unpaid' });
});

test('refuses a second payment while one is pending', async () => {
    await fetch(order.returnUrl);

    await assertRefusal(academy.startPayment(invoice), 'paymentPending');
});

for (const [outcome, status] of [
    ['approved', 'paid'],
    ['declined', 'failed'],
]) {
    test(`stays ${status} when the return follows the confirmation`, async () => {
        await academy.sendConfirmation(order, outcome);

        await fetch(order.returnUrl);

        await assertInvoice({ status });
    });
}

for (const [fault, orderChanges, signatureOptions, expectedStatus] of [
    ['a wrong signature', {}, { secret: generateSecret() }, 401],
    ['a stale timestamp', {}, { ageMs: 10 * MINUTE_MS }, 401],
    ['an unknown attempt', { attemptId: 'unknown' }, {}, 404],
    ['a different amount', { amountKrw: 149_999 }, {}, 409],
]) {
    test(`responds ${expectedStatus} to a confirmation with ${fault}`, async () => {
        const changedOrder = { ...order, ...orderChanges };

        const status = await academy.sendConfirmation(changedOrder, 'approved', signatureOptions);

        assert.equal(status, expectedStatus);
        await assertInvoice({ status: 'unpaid' });
    });
}

test('responds 500 when a confirmation is not stored, so that it is retried', async (testContext) => {
    captureLogs(testContext);
    testContext.mock.method(db, 'runTransaction', () => Promise.reject(new Error('Unavailable')));

    assert.equal(await academy.sendConfirmation(order, 'approved'), 500);
});

test('ignores the failure of an old attempt', async () => {
    await fetch((await academy.startPayment(invoice)).returnUrl);

    await academy.sendConfirmation(order, 'declined');

    await assertInvoice({ status: 'pending' });
});

for (const [name, expectedFields] of [
    ['recordManualPayment', { status: 'paid', method: 'cash' }],
    ['cancelInvoice', { status: 'cancelled' }],
    ['deleteStudent', { status: 'cancelled' }],
]) {
    test(`records a payment that is confirmed after ${name} as a refund due`, async () => {
        const { id: invoiceId, studentId } = invoice;
        await academy.callAsOperator(name, { invoiceId, studentId, method: 'cash' });

        await academy.sendConfirmation(order, 'approved');

        await assertInvoice({ ...expectedFields, refundDueKrw: 150_000 });
    });
}

test('issues one receipt for fifty concurrent copies of a confirmation', async () => {
    const statuses = await Promise.all(
        times(50, () => academy.sendConfirmation(order, 'approved')),
    );

    const [{ receiptCount }] = await academy.listDocuments('receiptCounters');
    assert.deepEqual([...new Set(statuses)], [204]);
    assert.equal(receiptCount, 1);
    await assertInvoice({ status: 'paid', receiptNumber: '2027-000001', refundDueKrw: 0 });
});

test('offers no online payment without a provider', async () => {
    const { callAs, parent } = await createTestAcademy({ paymentProvider: null });

    assert.deepEqual(await callAs(parent, 'getPaymentOptions'), { canPayOnline: false });
    await assertRefusal(callAs(parent, 'startPayment', { invoiceId: 'any' }), 'paymentUnavailable');
});
