import { saveAcademyProfileSchema } from '@madang/domain/academyProfile/schemas';
import { isApplicationPending } from '@madang/domain/admissions/statuses';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';

import { readAcademy } from '../academies/readAcademy.js';
import { updateMatchingDocuments } from '../core/bulkWrites.js';
import { defineCallable } from '../core/defineCallable.js';
import { queryAcademyDocuments, readAcademyCollection } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';

const assertNoReferences = (program, names, errorCode) => {
    if (names.length > 0) {
        throw new HttpsError(
            'failed-precondition',
            `program=${program} has referenceCount=${names.length}`,
            { errorCode, program, names: uniq(names).sort().join(', ') },
        );
    }
};

const assertProgramUnused = async (scope, program) => {
    const filter = ['program', '==', program];
    const classSessions = await readAcademyCollection(scope, 'classSessions', filter);
    assertNoReferences(program, map(classSessions, 'title'), 'programHasClasses');

    const applications = await readAcademyCollection(scope, 'applications', filter);
    const childNames = map(applications.filter(isApplicationPending), 'childName');
    assertNoReferences(program, childNames, 'programHasApplications');
};

/** A renamed program is a removed one and an added one, so neither change affects a class. */
export const saveAcademyProfile = defineCallable({
    access: OPERATOR_ROLES,
    schema: saveAcademyProfileSchema,
    handle: async ({ academyId, name, programs }, context) => {
        await runAcademyTransaction(context, academyId, async (scope) => {
            const academy = await readAcademy(scope);
            for (const program of difference(academy.programs, programs)) {
                await assertProgramUnused(scope, program);
            }
            scope.transaction.update(scope.db.doc(`academies/${academyId}`), { name, programs });
        });

        const statuses = queryAcademyDocuments(context.db, 'applicationStatuses', academyId);
        await updateMatchingDocuments(statuses, { academyName: name });
    },
});
