import { CONSENT_VERSION } from '@madang/domain/admissions/consent';
import {
    createApplicationSchema,
    submitApplicationSchema,
} from '@madang/domain/admissions/schemas';
import { getCurrentInstant, getToday } from '@madang/domain/dates';

import { requireAcademyByJoinCode } from '../academies/joinCodes.js';
import { assertProgramOffered } from '../academies/programs.js';
import { generateCode } from '../core/codes.js';
import { defineCallable, parseInput, PUBLIC } from '../core/defineCallable.js';
import { runIdempotentCreate } from '../core/transactions.js';
import { notifyOperators } from '../notifications/recipients.js';
import { getDocumentSubjectId } from '../notifications/subjects.js';
import { toStatusFields } from './applications.js';
import { computeSuggestion } from './computeSuggestion.js';

const REFERENCE_LENGTH = 6;
const STATUS_TOKEN_LENGTH = 32;

const createApplication = async (scope, academy, { id, application: fields }) => {
    const { db, clock, caller, transaction } = scope;
    const createdAt = getCurrentInstant(clock);
    const statusToken = generateCode(STATUS_TOKEN_LENGTH);
    const application = {
        ...fields,
        id,
        academyId: academy.id,
        ref: `A-${generateCode(REFERENCE_LENGTH)}`,
        status: 'submitted',
        rejectReason: null,
        suggestion: await computeSuggestion(scope, fields),
        consent: { version: CONSENT_VERSION, agreedAt: createdAt },
        applicantId: caller.authUserId,
        studentId: null,
        updatedBy: null,
        createdAt,
        updatedAt: createdAt,
    };

    transaction.create(db.doc(`applications/${id}`), application);
    transaction.create(db.doc(`applicationStatuses/${statusToken}`), {
        ...toStatusFields(application),
        id: statusToken,
        applicationId: id,
        academyName: academy.name,
        inviteCode: null,
    });
    return { ref: application.ref, statusToken };
};

export const submitApplication = defineCallable({
    access: PUBLIC,
    schema: submitApplicationSchema,
    rateLimit: { name: 'applicationSubmit', maxCallCount: 200 },
    handle: async (input, context) => {
        const { id, joinCode, application } = input;
        parseInput(createApplicationSchema(getToday(context.clock)), application);
        const academy = await requireAcademyByJoinCode(context, joinCode);
        assertProgramOffered(academy, application.program);

        const target = { academyId: academy.id, collection: 'applications', id, input };
        const result = await runIdempotentCreate(context, target, (scope) =>
            createApplication(scope, academy, input),
        );
        await notifyOperators(context, academy.id, {
            key: `application_${id}`,
            type: 'applicationSubmitted',
            values: { name: application.childName, program: application.program },
            target: { type: 'application', id },
            subjectIds: [getDocumentSubjectId('applications', id)],
        });
        return result;
    },
});
