import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { createInvoiceSchema } from '@madang/domain/tuition/schemas';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runIdempotentCreate } from '../core/transactions.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { buildInvoiceMessage, buildInvoices } from './issueInvoices.js';

export const createInvoice = defineCallable({
    access: OPERATOR_ROLES,
    schema: createInvoiceSchema,
    handle: async (input, context) => {
        const { academyId, invoice: charge } = input;
        const { id, studentId, amountKrw } = charge;
        const student = await requireAcademyDocument(
            { ...context, academyId },
            'students',
            studentId,
        );

        await runIdempotentCreate(
            context,
            { academyId, collection: 'invoices', id, input },
            async (scope) => {
                const [invoice] = await buildInvoices(scope, [{ ...charge, student }]);
                scope.transaction.create(scope.db.doc(`invoices/${id}`), invoice);
                writeAuditLog(scope, 'createInvoice', { invoiceId: id, studentId, amountKrw });
            },
        );
        await sendNotifications(context, academyId, [buildInvoiceMessage(student, charge)]);
    },
});
