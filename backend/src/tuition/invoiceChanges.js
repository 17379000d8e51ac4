import { getCurrentInstant } from '@madang/domain/dates';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { isInvoiceOpen, isInvoicePayable } from '@madang/domain/tuition/invoices';
import {
    applyPayment,
    applyRevert,
    canRevertPayment,
    isConfirmationOverdue,
} from '@madang/domain/tuition/payments';
import {
    invoiceInputSchema,
    recordManualPaymentSchema,
    revertManualPaymentSchema,
} from '@madang/domain/tuition/schemas';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { createStatusError } from './createStatusError.js';
import { saveInvoiceChanges } from './saveInvoiceChanges.js';

/** Defines an operator's change to the status of one invoice, logged as `action` with its input. */
const defineInvoiceChange = ({ action, schema, isAllowed, errorCode, getChanges }) =>
    defineCallable({
        access: OPERATOR_ROLES,
        schema,
        handle: ({ academyId, ...input }, context) =>
            runAcademyTransaction(context, academyId, async (scope) => {
                const { clock } = scope;
                const invoice = await requireAcademyDocument(scope, 'invoices', input.invoiceId);
                if (!isAllowed(invoice, clock.now())) {
                    throw createStatusError(invoice, errorCode);
                }

                await saveInvoiceChanges(scope, invoice.id, getChanges({ invoice, input, clock }));
                writeAuditLog(scope, action, { ...input, studentId: invoice.studentId });
            }),
    });

export const recordManualPayment = defineInvoiceChange({
    action: 'recordManualPayment',
    schema: recordManualPaymentSchema,
    isAllowed: isInvoiceOpen,
    getChanges: ({ input, clock }) =>
        applyPayment({ method: input.method, paidAt: getCurrentInstant(clock) }),
});

export const revertManualPayment = defineInvoiceChange({
    action: 'revertManualPayment',
    schema: revertManualPaymentSchema,
    isAllowed: canRevertPayment,
    errorCode: 'paymentNotRevertible',
    getChanges: ({ invoice }) => applyRevert(invoice),
});

export const cancelInvoice = defineInvoiceChange({
    action: 'cancelInvoice',
    schema: invoiceInputSchema,
    isAllowed: isInvoicePayable,
    getChanges: () => ({ status: 'cancelled' }),
});

export const resetPendingInvoice = defineInvoiceChange({
    action: 'resetPendingInvoice',
    schema: invoiceInputSchema,
    isAllowed: isConfirmationOverdue,
    errorCode: 'invoiceNotResettable',
    getChanges: () => ({ status: 'unpaid', pendingSince: null, attemptId: null }),
});
