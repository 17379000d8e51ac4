/**
 * The payment state machine. Each `apply` function returns the fields to change, and `attemptId`
 * on an invoice names the attempt whose failure it would show.
 */
import { MINUTE_MS } from '../dates.js';
import { isInvoiceOpen, isInvoicePayable } from './invoices.js';

const CONFIRMATION_TIMEOUT_MS = 30 * MINUTE_MS;

export const isConfirmationOverdue = (invoice, nowMs) =>
    invoice.status === 'pending' &&
    nowMs - Date.parse(invoice.pendingSince) > CONFIRMATION_TIMEOUT_MS;

export const applyPayment = ({ method, paidAt }) => ({
    status: 'paid',
    method,
    paidAt,
    pendingSince: null,
});

/** The payer came back from the checkout. That proves nothing, and never replaces a result. */
export const applyCheckoutReturn = ({ invoice, attempt, instant }) => {
    if (attempt.status !== 'started') {
        return {};
    }
    return {
        attemptChanges: { status: 'returned' },
        invoiceChanges: isInvoicePayable(invoice)
            ? { status: 'pending', pendingSince: instant, attemptId: attempt.id }
            : undefined,
    };
};

/** The provider took the money. If the invoice no longer owes it, a refund is due. */
export const applyApproval = ({ invoice, attempt, instant, paymentRef }) => {
    if (attempt.status === 'paid') {
        return {};
    }
    return {
        attemptChanges: { status: 'paid', paymentRef },
        invoiceChanges: isInvoiceOpen(invoice)
            ? { ...applyPayment({ method: 'online', paidAt: instant }), paymentRef }
            : {
                  refundDueKrw: invoice.refundDueKrw + attempt.amountKrw,
                  paymentRef: invoice.paymentRef ?? paymentRef,
              },
    };
};

/** The provider declined. Only the failure of the invoice's current attempt shows on it. */
export const applyDecline = ({ invoice, attempt }) => {
    if (attempt.status === 'paid' || attempt.status === 'failed') {
        return {};
    }
    const isCurrentAttempt = isInvoiceOpen(invoice) && invoice.attemptId === attempt.id;
    return {
        attemptChanges: { status: 'failed' },
        invoiceChanges: isCurrentAttempt ? { status: 'failed', pendingSince: null } : undefined,
    };
};

/** An anonymized invoice has nobody who could pay it again. */
export const canRevertPayment = (invoice) =>
    invoice.status === 'paid' &&
    invoice.studentId !== null &&
    invoice.method !== 'online' &&
    invoice.refundedKrw === 0;

/** An online payment that the mistaken manual entry made surplus now settles the invoice. */
export const applyRevert = (invoice) =>
    invoice.refundDueKrw >= invoice.amountKrw
        ? { method: 'online', refundDueKrw: invoice.refundDueKrw - invoice.amountKrw }
        : { status: 'unpaid', method: null, paidAt: null, receiptNumber: null };

/** A refund that is due is settled before any refund of the invoice's own payment. */
export const getRefundableKrw = (invoice) => {
    if (invoice.refundDueKrw > 0) {
        return invoice.refundDueKrw;
    }
    return invoice.status === 'paid' ? invoice.amountKrw - invoice.refundedKrw : 0;
};

export const applyRefund = (invoice, amountKrw) =>
    invoice.refundDueKrw > 0
        ? { refundDueKrw: invoice.refundDueKrw - amountKrw }
        : { refundedKrw: invoice.refundedKrw + amountKrw };
