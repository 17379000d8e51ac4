import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDueDate, getPlanAmountKrw, getSkipReason } from '../../src/tuition/billing.js';
import { countOverdueDays } from '../../src/tuition/invoices.js';
import { applyRevert, canRevertPayment, getRefundableKrw } from '../../src/tuition/payments.js';
import { chargeSchema, tuitionPlanSchema } from '../../src/tuition/schemas.js';
import { buildInvoice, buildStudent, buildTuitionPlan, TUESDAY } from '../support/builders.js';
import { testFunction, testSchema } from '../support/tables.js';

testSchema('a charge', chargeSchema, { dueDate: TUESDAY }, [
    [{ amountKrw: 0 }, 'amountKrw: invalidAmount'],
    [{ amountKrw: 1 }, null],
    [{ amountKrw: '10,000,000' }, null],
    [{ amountKrw: '10,000,001' }, 'amountKrw: invalidAmount'],
    [{ amountKrw: '1.5' }, 'amountKrw: invalidAmount'],
    [{ amountKrw: '-100' }, 'amountKrw: invalidAmount'],
    [{ amountKrw: '1'.padStart(41, '0') }, 'amountKrw: invalidAmount'],
]);

testSchema('a plan of 150,000 KRW', tuitionPlanSchema, buildTuitionPlan(), [
    [{ discountKrw: 10_000, discountName: 'Sibling' }, null],
    [{ discountKrw: 10_000 }, 'discountName: required'],
    [{ discountKrw: 150_000, discountName: 'Sibling' }, 'discountKrw: discountTooLarge'],
    [{ billingDay: 32 }, 'billingDay: invalidBillingDay'],
]);

testFunction(getPlanAmountKrw, [[{ monthlyFeeKrw: 150_000, discountKrw: 10_000 }, 140_000]]);

testFunction(getDueDate, [
    ['2027-03', 5, '2027-03-05'],
    ['2027-02', 31, '2027-02-28'],
    ['2028-02', 31, '2028-02-29'],
]);

const FIRST_HALF = { startDate: '2027-03-01', endDate: '2027-03-15' };
const SECOND_HALF = { startDate: '2027-03-16', endDate: '2027-03-31' };

for (const [description, studentFields, overrides, expectedReason] of [
    ['is withdrawn', { status: 'withdrawn' }, {}, 'withdrawn'],
    ['has an invoice', {}, { isBilled: true }, 'alreadyBilled'],
    ['has no plan', {}, { plan: undefined }, 'noPlan'],
    ['is on leave all month', { leaves: [FIRST_HALF, SECOND_HALF] }, {}, 'onLeave'],
    ['is on leave for half the month', { leaves: [FIRST_HALF] }, {}, null],
    ['starts next month', { classIds: ['piano'], startDate: '2027-04-01' }, {}, 'notStarted'],
    ['starts on the last day', { classIds: ['piano'], startDate: '2027-03-31' }, {}, null],
]) {
    test(`getSkipReason returns ${expectedReason} for a student who ${description}`, () => {
        const student = buildStudent(studentFields);
        const input = { student, plan: buildTuitionPlan(), billingMonth: '2027-03', ...overrides };

        assert.equal(getSkipReason(input), expectedReason);
    });
}

testFunction(countOverdueDays, [
    [{ status: 'failed', dueDate: '2027-03-02' }, TUESDAY, 7],
    [{ status: 'unpaid', dueDate: '2027-03-10' }, TUESDAY, 0],
    [{ status: 'paid', dueDate: '2027-03-02' }, TUESDAY, 0],
]);

testFunction(getRefundableKrw, [
    [{ status: 'unpaid', amountKrw: 900, refundedKrw: 0, refundDueKrw: 0 }, 0],
    [{ status: 'cancelled', amountKrw: 900, refundedKrw: 0, refundDueKrw: 900 }, 900],
]);

for (const [description, fields] of [
    ['partly refunded', { refundedKrw: 1 }],
    ['anonymized', { studentId: null }],
]) {
    test(`refuses to revert the payment of an invoice that is ${description}`, () => {
        assert.equal(canRevertPayment(buildInvoice({ status: 'paid', ...fields })), false);
    });
}

test('settles an invoice with its surplus online payment when the cash entry is reverted', () => {
    const invoice = buildInvoice({ status: 'paid', amountKrw: 900, refundDueKrw: 900 });

    assert.deepEqual(applyRevert(invoice), { method: 'online', refundDueKrw: 0 });
});
