import { getCurrentInstant } from '@madang/domain/dates';

import { writeAuditLog } from '../core/auditLog.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runQueuedTransaction } from '../core/transactions.js';
import { saveInvoiceChanges } from '../tuition/saveInvoiceChanges.js';

/** Stores the result of `applyEvent`, a transition of the payment state machine, atomically. */
export const recordAttemptEvent = (context, { id: attemptId, academyId, invoiceId }, applyEvent) =>
    runQueuedTransaction(context, academyId, async (scope) => {
        const { db, clock, transaction } = scope;
        const attempt = await requireAcademyDocument(scope, 'paymentAttempts', attemptId);
        const invoice = await requireAcademyDocument(scope, 'invoices', invoiceId);
        const { attemptChanges, invoiceChanges } = applyEvent({
            invoice,
            attempt,
            instant: getCurrentInstant(clock),
        });

        if (invoiceChanges) {
            await saveInvoiceChanges(scope, invoiceId, invoiceChanges);
        }
        if (attemptChanges) {
            transaction.update(db.doc(`paymentAttempts/${attemptId}`), attemptChanges);
            writeAuditLog(scope, 'updatePaymentAttempt', {
                invoiceId,
                attemptId,
                status: attemptChanges.status,
            });
        }
    });
