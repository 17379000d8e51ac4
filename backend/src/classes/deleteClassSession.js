import { deleteClassSessionSchema } from '@madang/domain/classes/schemas';
import { getToday } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';

import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { assertCanManageClass } from './assertions.js';
import { readEnrolledStudents } from './seats.js';

export const deleteClassSession = defineCallable({
    access: STAFF_ROLES,
    schema: deleteClassSessionSchema,
    handle: ({ academyId, classId }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const { db, clock, caller, transaction } = scope;
            const classSession = await requireAcademyDocument(scope, 'classSessions', classId);
            assertCanManageClass(caller, classSession);
            const students = await readEnrolledStudents(scope, classId, getToday(clock));
            if (students.length > 0) {
                throw new HttpsError(
                    'failed-precondition',
                    `classId=${classId} has enrolledCount=${students.length}`,
                    { errorCode: 'classHasStudents' },
                );
            }

            transaction.delete(db.doc(`classSessions/${classId}`));
        }),
});
