/** Returns what `invoice` is for: its memo, or its month's tuition. */
export const describeInvoice = ({ memo, billingMonth }, t) =>
    memo || t('tuition.monthlyTuition', { month: billingMonth });

/** Returns the `[label, value]` pairs of an invoice, which are its receipt once it is paid. */
export const listInvoiceDetails = (
    invoice,
    academy,
    { t, formatKrw, formatMonth, formatDate, formatDateTime },
) => {
    const { status, receiptNumber, studentName, programs, memo, method, paidAt, refundedKrw } =
        invoice;
    const details = [
        [t('tuition.receiptNumber'), receiptNumber],
        [t('academy.title'), academy.name],
        [t('fields.student'), studentName ?? t('tuition.deletedStudent')],
        [t('fields.program'), programs.join(', ')],
        [t('tuition.period'), formatMonth(invoice.billingMonth)],
        [t('tuition.memo'), memo],
        [t('tuition.amount'), formatKrw(invoice.amountKrw)],
        [t('tuition.refunded'), refundedKrw > 0 && formatKrw(refundedKrw)],
        [t('tuition.dueDate'), status !== 'paid' && formatDate(invoice.dueDate)],
        [t('tuition.method'), method && t(`tuition.methods.${method}`)],
        [t('tuition.paidOn'), paidAt && formatDateTime(paidAt)],
    ];
    return details.filter(([, value]) => value);
};
