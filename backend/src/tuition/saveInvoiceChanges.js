import { toKoreaDate } from '@madang/domain/dates';

const SEQUENCE_DIGIT_COUNT = 6;

const allocateReceiptNumber = async ({ db, transaction, academyId }, paidAt) => {
    const year = toKoreaDate(paidAt).slice(0, 4);
    const counter = db.doc(`receiptCounters/${academyId}_${year}`);
    const receiptCount = ((await transaction.get(counter)).get('receiptCount') ?? 0) + 1;
    transaction.set(counter, { academyId, receiptCount });
    return `${year}-${String(receiptCount).padStart(SEQUENCE_DIGIT_COUNT, '0')}`;
};

/**
 * Stores `changes`, with a receipt number if they make the invoice paid. It reads before it
 * writes, so it must precede the transaction's other writes.
 */
export const saveInvoiceChanges = async (scope, invoiceId, changes) => {
    const receiptFields =
        changes.status === 'paid'
            ? { receiptNumber: await allocateReceiptNumber(scope, changes.paidAt) }
            : {};
    scope.transaction.update(scope.db.doc(`invoices/${invoiceId}`), {
        ...changes,
        ...receiptFields,
    });
};
