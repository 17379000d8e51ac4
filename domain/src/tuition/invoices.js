import { countDaysBetween, toMonth } from '../dates.js';

/** The statuses of an invoice whose amount is still owed. */
export const OPEN_STATUSES = ['unpaid', 'pending', 'failed'];

/** An invoice with a pending payment is open, but can be neither paid online nor cancelled. */
export const PAYABLE_STATUSES = ['unpaid', 'failed'];

export const MANUAL_PAYMENT_METHODS = ['cash', 'transfer', 'card', 'voucher'];

export const isInvoiceOpen = ({ status }) => OPEN_STATUSES.includes(status);

export const isInvoicePayable = ({ status }) => PAYABLE_STATUSES.includes(status);

export const countOverdueDays = (invoice, today) =>
    isInvoiceOpen(invoice) ? Math.max(0, countDaysBetween(invoice.dueDate, today)) : 0;

/** Returns an unpaid invoice. `fields` are `id`, `amountKrw`, `dueDate`, `createdAt` and overrides. */
export const createUnpaidInvoice = ({ student, ...fields }) => ({
    academyId: student.academyId,
    studentId: student.id,
    studentName: student.name,
    kind: 'custom',
    billingMonth: toMonth(fields.dueDate),
    programs: [],
    memo: '',
    status: 'unpaid',
    attemptId: null,
    pendingSince: null,
    method: null,
    paymentRef: null,
    paidAt: null,
    receiptNumber: null,
    refundedKrw: 0,
    refundDueKrw: 0,
    ...fields,
});
