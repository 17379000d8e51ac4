import assert from 'node:assert/strict';
import { test } from 'node:test';

import { previewBilling, suggestTuitionPlan } from '../../src/tuition/billingPreview.js';
import { buildInvoice, buildStudent, buildTuitionPlan, TUESDAY } from '../support/builders.js';

const student = buildStudent();

const previewLine = (sources) =>
    previewBilling({
        billingMonth: '2027-03',
        students: [student],
        plans: [buildTuitionPlan({ student, discountKrw: 10_000 })],
        monthInvoices: [],
        amountOverrides: {},
        ...sources,
    })[0];

test('bills the monthly fee less the discount', () => {
    assert.equal(previewLine().amountKrw, 140_000);
});

test('skips a student who has the month’s invoice', () => {
    const monthInvoices = [buildInvoice({ id: `${student.id}_2027-03`, student })];

    assert.equal(previewLine({ monthInvoices }).skipReason, 'alreadyBilled');
});

test('still bills a student who has only another charge in the month', () => {
    assert.equal(previewLine({ monthInvoices: [buildInvoice({ student })] }).skipReason, null);
});

const suggestFeeKrw = (classIds, feesKrw) => {
    const students = feesKrw.map(() => buildStudent({ classIds: ['piano'] }));
    const plans = students.map((classmate, index) =>
        buildTuitionPlan({ student: classmate, monthlyFeeKrw: feesKrw[index] }),
    );
    return suggestTuitionPlan(buildStudent({ classIds }), { students, plans, today: TUESDAY })
        .monthlyFeeKrw;
};

test('suggests the fee that most classmates pay', () => {
    assert.equal(suggestFeeKrw(['piano'], [90_000, 150_000, 150_000]), 150_000);
});

test('suggests no fee for a student who takes a further class', () => {
    assert.equal(suggestFeeKrw(['piano', 'art'], [150_000]), undefined);
});
