import { applicationInputSchema } from '@madang/domain/admissions/schemas';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';

import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { eraseApplication } from './eraseApplication.js';

export const deleteApplication = defineCallable({
    access: OPERATOR_ROLES,
    schema: applicationInputSchema,
    handle: async ({ academyId, applicationId }, { db }) => {
        const application = await requireAcademyDocument(
            { db, academyId },
            'applications',
            applicationId,
        );
        await eraseApplication(db, application);
    },
});
