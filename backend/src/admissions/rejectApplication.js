import { rejectApplicationSchema } from '@madang/domain/admissions/schemas';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';

import { defineCallable } from '../core/defineCallable.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { requireDecidableApplication, saveApplicationChanges } from './applications.js';
import { notifyDecision } from './notifyDecision.js';

export const rejectApplication = defineCallable({
    access: OPERATOR_ROLES,
    schema: rejectApplicationSchema,
    handle: async (input, context) => {
        await runAcademyTransaction(context, input.academyId, async (scope) => {
            const application = await requireDecidableApplication(scope, input);
            const changes = { status: 'rejected', rejectReason: input.rejectReason };
            await saveApplicationChanges(scope, application, changes);
        });
        await notifyDecision(context, input);
    },
});
