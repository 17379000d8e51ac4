import min from 'lodash/min.js';

import { getMonthRange, listDates } from '../dates.js';
import { isOnLeave } from '../students/enrollments.js';

export const DEFAULT_BILLING_DAY = 25;

/** One id for each student and month makes billing idempotent. */
export const getMonthlyInvoiceId = (studentId, billingMonth) => `${studentId}_${billingMonth}`;

/** A plan's id is its student's id. */
export const createTuitionPlan = ({ student, ...fields }) => ({
    id: student.id,
    academyId: student.academyId,
    studentId: student.id,
    discountName: '',
    discountKrw: 0,
    billingDay: DEFAULT_BILLING_DAY,
    ...fields,
});

export const getPlanAmountKrw = (plan) => plan.monthlyFeeKrw - plan.discountKrw;

/** A `billingDay` that the month lacks falls on its last day. */
export const getDueDate = (billingMonth, billingDay) =>
    min([
        `${billingMonth}-${String(billingDay).padStart(2, '0')}`,
        getMonthRange(billingMonth).endDate,
    ]);

const isOnLeaveAllMonth = (student, billingMonth) => {
    const { startDate, endDate } = getMonthRange(billingMonth);
    return (
        student.leaves.length > 0 &&
        listDates(startDate, endDate).every((date) => isOnLeave(student, date))
    );
};

const startsAfterMonth = ({ enrollments }, billingMonth) =>
    enrollments.length > 0 &&
    enrollments.every(({ startDate }) => startDate > getMonthRange(billingMonth).endDate);

/** Returns why `student` is not billed for `billingMonth`, or null. */
export const getSkipReason = ({ student, plan, billingMonth, isBilled }) => {
    if (student.status !== 'active') {
        return 'withdrawn';
    }
    if (isBilled) {
        return 'alreadyBilled';
    }
    if (isOnLeaveAllMonth(student, billingMonth)) {
        return 'onLeave';
    }
    if (startsAfterMonth(student, billingMonth)) {
        return 'notStarted';
    }
    return plan ? null : 'noPlan';
};
