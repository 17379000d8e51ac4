import {
    createApplicationSchema,
    updateApplicationSchema,
} from '@madang/domain/admissions/schemas';
import { toKoreaDate } from '@madang/domain/dates';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';

import { assertProgramOffered } from '../academies/programs.js';
import { readAcademy } from '../academies/readAcademy.js';
import { defineCallable, parseInput } from '../core/defineCallable.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { requirePendingApplication, saveApplicationChanges } from './applications.js';
import { computeSuggestion } from './computeSuggestion.js';

export const updateApplication = defineCallable({
    access: OPERATOR_ROLES,
    schema: updateApplicationSchema,
    handle: ({ academyId, applicationId, application: fields }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const application = await requirePendingApplication(scope, applicationId);
            parseInput(createApplicationSchema(toKoreaDate(application.createdAt)), fields);
            assertProgramOffered(await readAcademy(scope), fields.program);

            const suggestion = await computeSuggestion(scope, fields);
            await saveApplicationChanges(scope, application, { ...fields, suggestion });
        }),
});
