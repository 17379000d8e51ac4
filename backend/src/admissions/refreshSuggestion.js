import { applicationInputSchema } from '@madang/domain/admissions/schemas';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';

import { defineCallable } from '../core/defineCallable.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { requirePendingApplication } from './applications.js';
import { computeSuggestion } from './computeSuggestion.js';

/** Classes fill and change while an application waits, so opening it recomputes the suggestion. */
export const refreshSuggestion = defineCallable({
    access: OPERATOR_ROLES,
    schema: applicationInputSchema,
    handle: ({ academyId, applicationId }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const application = await requirePendingApplication(scope, applicationId);
            const suggestion = await computeSuggestion(scope, application);
            scope.transaction.update(scope.db.doc(`applications/${applicationId}`), { suggestion });
        }),
});
