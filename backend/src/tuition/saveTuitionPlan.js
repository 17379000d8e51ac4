import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { createTuitionPlan, getPlanAmountKrw } from '@madang/domain/tuition/billing';
import { saveTuitionPlanSchema } from '@madang/domain/tuition/schemas';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';

export const saveTuitionPlan = defineCallable({
    access: OPERATOR_ROLES,
    schema: saveTuitionPlanSchema,
    handle: ({ academyId, studentId, plan }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const { db, transaction } = scope;
            const student = await requireAcademyDocument(scope, 'students', studentId);

            const reference = db.doc(`tuitionPlans/${studentId}`);
            if (plan) {
                transaction.set(reference, createTuitionPlan({ student, ...plan }));
            } else {
                transaction.delete(reference);
            }
            writeAuditLog(scope, 'saveTuitionPlan', {
                studentId,
                amountKrw: plan && getPlanAmountKrw(plan),
            });
        }),
});
