import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';

import { getMonthlyInvoiceId, getPlanAmountKrw, getSkipReason } from './billing.js';

/**
 * Returns a line for each of `students`: `{ id, student, plan, skipReason, amountKrw }`. A line with
 * no `skipReason` is billed. `amountOverrides` maps a student's id to this month's changed amount.
 */
export const previewBilling = ({
    billingMonth,
    students,
    plans,
    monthInvoices,
    amountOverrides,
}) => {
    const plansById = keyBy(plans, 'studentId');
    const invoiceIds = new Set(map(monthInvoices, 'id'));

    return sortBy(students, 'name').map((student) => {
        const { id } = student;
        const plan = plansById[id];
        const isBilled = invoiceIds.has(getMonthlyInvoiceId(id, billingMonth));
        const skipReason = getSkipReason({ student, plan, billingMonth, isBilled });
        return {
            id,
            student,
            plan,
            skipReason,
            amountKrw: skipReason ? null : (amountOverrides[id] ?? getPlanAmountKrw(plan)),
        };
    });
};
