import { applicationInputSchema } from '@madang/domain/admissions/schemas';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';

import { defineCallable } from '../core/defineCallable.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { requirePendingApplication, saveApplicationChanges } from './applications.js';

export const markApplicationContacted = defineCallable({
    access: OPERATOR_ROLES,
    schema: applicationInputSchema,
    handle: ({ academyId, applicationId }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const application = await requirePendingApplication(scope, applicationId);
            await saveApplicationChanges(scope, application, { status: 'contacted' });
        }),
});
