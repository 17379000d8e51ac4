import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { applyRefund, getRefundableKrw } from '@madang/domain/tuition/payments';
import { recordRefundSchema } from '@madang/domain/tuition/schemas';
import { HttpsError } from 'firebase-functions/https';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runIdempotentCreate } from '../core/transactions.js';
import { saveInvoiceChanges } from './saveInvoiceChanges.js';

/** Records money that the academy returned. The audit log `id` is the record of the refund. */
export const recordRefund = defineCallable({
    access: OPERATOR_ROLES,
    schema: recordRefundSchema,
    handle: (input, context) => {
        const { academyId, id, invoiceId, amountKrw, reason } = input;
        const target = { academyId, collection: 'auditLogs', id, input };

        return runIdempotentCreate(context, target, async (scope) => {
            const invoice = await requireAcademyDocument(scope, 'invoices', invoiceId);
            const refundableKrw = getRefundableKrw(invoice);
            if (amountKrw > refundableKrw) {
                throw new HttpsError(
                    'failed-precondition',
                    `amountKrw=${amountKrw} is above refundableKrw=${refundableKrw}`,
                    {
                        errorCode: 'refundTooLarge',
                        refundableKrw,
                    },
                );
            }

            await saveInvoiceChanges(scope, invoiceId, applyRefund(invoice, amountKrw));
            const details = { invoiceId, studentId: invoice.studentId, amountKrw, reason };
            writeAuditLog(scope, 'recordRefund', details, id);
        });
    },
});
