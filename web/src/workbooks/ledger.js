import { toKoreaDate } from '@madang/domain/dates';
import sortBy from 'lodash/sortBy.js';

import { buildSheet, defineColumns } from './workbook.js';

export const buildLedgerSheets = ({ invoices }, { t }) => {
    const columns = defineColumns(t, 'workbooks.columns', {
        student: ({ studentName }) => studentName ?? t('workbooks.ledger.deletedStudent'),
        billingMonth: ({ billingMonth }) => billingMonth,
        programs: ({ programs }) => programs.join(', '),
        memo: ({ memo }) => memo,
        dueDate: ({ dueDate }) => dueDate,
        status: ({ status }) => t(`workbooks.ledger.statuses.${status}`),
        amount: ({ amountKrw }) => amountKrw,
        paidAmount: ({ status, amountKrw }) => (status === 'paid' ? amountKrw : 0),
        refundedAmount: ({ refundedKrw }) => refundedKrw,
        method: ({ method }) => method && t(`workbooks.ledger.methods.${method}`),
        paidDate: ({ paidAt }) => paidAt && toKoreaDate(paidAt),
        receiptNumber: ({ receiptNumber }) => receiptNumber,
    });
    return [
        buildSheet(
            t('workbooks.ledger.title'),
            columns,
            sortBy(invoices, 'billingMonth', 'studentName', 'dueDate'),
        ),
    ];
};
