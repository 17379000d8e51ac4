import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { getDueDate, getMonthlyInvoiceId, getSkipReason } from '@madang/domain/tuition/billing';
import { billMonthSchema } from '@madang/domain/tuition/schemas';
import keyBy from 'lodash/keyBy.js';

import { commitAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { findAcademyDocuments, requireAcademyDocuments } from '../core/documents.js';
import { issueInvoices } from './issueInvoices.js';

export const billMonth = defineCallable({
    access: OPERATOR_ROLES,
    schema: billMonthSchema,
    options: { timeoutSeconds: 300 },
    handle: async ({ academyId, billingMonth, charges: confirmedCharges }, context) => {
        const scope = { ...context, academyId };
        const chargesByStudentId = keyBy(confirmedCharges, 'studentId');
        const studentIds = Object.keys(chargesByStudentId);
        const [students, plansById] = await Promise.all([
            requireAcademyDocuments(scope, 'students', studentIds),
            findAcademyDocuments(scope, 'tuitionPlans', studentIds),
        ]);

        const isBillable = (student) =>
            getSkipReason({ student, plan: plansById.get(student.id), billingMonth }) === null;
        const charges = students.filter(isBillable).map((student) => ({
            id: getMonthlyInvoiceId(student.id, billingMonth),
            student,
            kind: 'monthly',
            billingMonth,
            amountKrw: chargesByStudentId[student.id].amountKrw,
            dueDate: getDueDate(billingMonth, plansById.get(student.id).billingDay),
        }));

        await commitAuditLog(scope, 'billMonth', { billingMonth, chargeCount: charges.length });
        return issueInvoices(scope, charges);
    },
});
