import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { getOutcome } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';
import { createPaymentAcademy } from './createPaymentAcademy.js';

const eventArbitrary = fc.record({
    type: fc.constantFrom('start', 'return', 'confirm', 'decline', 'cash', 'cancel'),
    orderIndex: fc.nat(3),
});

/** Returns a handler for each event type. Each records the money that moved in `paymentIds`. */
const createEventHandlers = (academy, { invoice, orders, paymentIds }) => {
    const callForInvoice = (name, input) =>
        getOutcome(academy.callAsOperator(name, { invoiceId: invoice.id, ...input }));
    return {
        start: () => getOutcome(academy.startPayment(invoice).then((order) => orders.push(order))),
        return: (order) => fetch(order.returnUrl),
        confirm: async (order) => {
            assert.equal(await academy.sendConfirmation(order, 'approved'), 204);
            paymentIds.add(order.attemptId);
        },
        decline: (order) => academy.sendConfirmation(order, 'declined'),
        cash: async () => {
            if ((await callForInvoice('recordManualPayment', { method: 'cash' })) === 'succeeded') {
                paymentIds.add(`cash${paymentIds.size}`);
            }
        },
        cancel: () => callForInvoice('cancelInvoice'),
    };
};

test('records each payment exactly once, in any order of events', async () => {
    const academy = await createPaymentAcademy();
    const student = await academy.addStudent();

    const checkEvents = async (events) => {
        const invoice = await academy.addInvoice({ student });
        // Two guardians have opened the checkout.
        const orders = [await academy.startPayment(invoice), await academy.startPayment(invoice)];
        const paymentIds = new Set();
        const handlers = createEventHandlers(academy, { invoice, orders, paymentIds });

        for (const { type, orderIndex } of events) {
            await handlers[type](orders[orderIndex % orders.length]);

            const { status, amountKrw, refundDueKrw } = await readDocument('invoices', invoice.id);
            const recordedKrw = (status === 'paid' ? amountKrw : 0) + refundDueKrw;
            assert.equal(recordedKrw, paymentIds.size * amountKrw);
        }
    };

    const eventsArbitrary = fc.array(eventArbitrary, { minLength: 4, maxLength: 10 });
    await fc.assert(fc.asyncProperty(eventsArbitrary, checkEvents), { seed: 1, numRuns: 60 });
});
