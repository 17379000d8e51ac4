import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import maxBy from 'lodash/maxBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';

import { getSeatClassIds } from '../students/enrollments.js';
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

/**
 * Returns the most frequent `monthlyFeeKrw`, with its `billingDay`, among the students who take the
 * same classes as `student`. The result is empty if none of them has a plan.
 */
export const suggestTuitionPlan = (student, { students, plans, today }) => {
    const getClassIds = ({ enrollments }) => getSeatClassIds(enrollments, today).sort();
    const classIds = getClassIds(student);
    const classmateIds = map(
        students.filter((other) => isEqual(getClassIds(other), classIds)),
        'id',
    );
    const classmatePlans = plans.filter(({ studentId }) => classmateIds.includes(studentId));
    const largestGroup = maxBy(Object.values(groupBy(classmatePlans, 'monthlyFeeKrw')), 'length');
    return pick(largestGroup?.[0], ['monthlyFeeKrw', 'billingDay']);
};
