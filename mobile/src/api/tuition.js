import { OPEN_STATUSES } from '@madang/domain/tuition/invoices';
import { getAggregateFromServer, sum } from 'firebase/firestore';

import { bindCallable } from './firebase';
import {
    buildFirestoreQuery,
    describeAcademyQuery,
    describeDocument,
    describeFetch,
} from './queries';
import { describeStudentQuery } from './students';

const IS_OPEN = ['status', 'in', OPEN_STATUSES];

export const queryMonthInvoices = (academyId, month) =>
    describeAcademyQuery('invoices', academyId, { filters: [['billingMonth', '==', month]] });

export const queryOpenInvoices = (academyId) =>
    describeAcademyQuery('invoices', academyId, { filters: [IS_OPEN], cacheName: 'openInvoices' });

export const queryInvoicesWithRefundDue = (academyId) =>
    describeAcademyQuery('invoices', academyId, {
        filters: [['refundDueKrw', '>', 0]],
        cacheName: 'refundInvoices',
    });

export const queryStudentOpenInvoices = (student) =>
    describeStudentQuery('invoices', student, { filters: [IS_OPEN], cacheName: 'openInvoices' });

export const queryStudentPaidInvoices = (student, maxCount) =>
    describeStudentQuery('invoices', student, {
        filters: [['status', '==', 'paid']],
        order: ['paidAt', 'desc'],
        maxCount,
    });

export const queryInvoice = (invoiceId) => describeDocument('invoices', invoiceId);

export const queryTuitionPlans = (academyId) => describeAcademyQuery('tuitionPlans', academyId);

/** A query, because a listener on a plan that does not exist yet is denied and ends. */
export const queryStudentTuitionPlans = (student) => describeStudentQuery('tuitionPlans', student);

/** Returns the total of the matching invoices, less their refunds. */
const sumInvoices = async ({ db }, academyId, ...filters) => {
    const invoices = buildFirestoreQuery(db, 'invoices', {
        filters: [['academyId', '==', academyId], ...filters],
    });
    const snapshot = await getAggregateFromServer(invoices, {
        amountKrw: sum('amountKrw'),
        refundedKrw: sum('refundedKrw'),
    });
    const { amountKrw, refundedKrw } = snapshot.data();
    return amountKrw - refundedKrw;
};

/** Aggregations are not live: a new `revision` reads the totals again. */
export const queryMonthTotals = (academyId, { month, today, revision }) =>
    describeFetch(['monthTotals', academyId, month, today, revision], async (firebase) => {
        const sumMonth = (...filters) =>
            sumInvoices(firebase, academyId, ['billingMonth', '==', month], ...filters);
        const [collectedKrw, outstandingKrw, overdueKrw] = await Promise.all([
            sumMonth(['status', '==', 'paid']),
            sumMonth(IS_OPEN),
            sumMonth(IS_OPEN, ['dueDate', '<', today]),
        ]);
        return { month, collectedKrw, outstandingKrw, overdueKrw };
    });

export const queryCollectedByMonth = (academyId, { months, revision }) =>
    describeFetch(['collectedByMonth', academyId, months, revision], (firebase) =>
        Promise.all(
            months.map(async (month) => ({
                month,
                collectedKrw: await sumInvoices(
                    firebase,
                    academyId,
                    ['billingMonth', '==', month],
                    ['status', '==', 'paid'],
                ),
            })),
        ),
    );

export const queryPaymentOptions = () =>
    describeFetch(['paymentOptions'], bindCallable('getPaymentOptions'));

export const createInvoice = bindCallable('createInvoice');
export const createClassInvoices = bindCallable('createClassInvoices');
export const cancelInvoice = bindCallable('cancelInvoice');
export const recordManualPayment = bindCallable('recordManualPayment');
export const revertManualPayment = bindCallable('revertManualPayment');
export const resetPendingInvoice = bindCallable('resetPendingInvoice');
export const recordRefund = bindCallable('recordRefund');
export const saveTuitionPlan = bindCallable('saveTuitionPlan');
export const billMonth = bindCallable('billMonth');
export const remindUnpaid = bindCallable('remindUnpaid');
export const startPayment = bindCallable('startPayment');
