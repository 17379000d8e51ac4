import { listEnrolledStudents } from '@madang/domain/students/enrollments';
import { HttpsError } from 'firebase-functions/https';

import { queryAcademyDocuments, readDocuments } from '../core/documents.js';

/** Returns the active students who hold a seat in `classId` on `date` or later. */
export const readEnrolledStudents = async ({ db, transaction, academyId }, classId, date) => {
    const query = queryAcademyDocuments(db, 'students', academyId)
        .where('status', '==', 'active')
        .where('classIds', 'array-contains', classId);
    return listEnrolledStudents(await readDocuments(query, transaction), classId, date);
};

/** Throws `classFull` unless each of `classSessions` has a free seat from `date` on. */
export const assertFreeSeats = async (scope, classSessions, date) => {
    for (const { id, title, capacity } of classSessions) {
        const enrolledCount = (await readEnrolledStudents(scope, id, date)).length;
        if (enrolledCount >= capacity) {
            throw new HttpsError(
                'failed-precondition',
                `classId=${id} has enrolledCount=${enrolledCount}, capacity=${capacity}`,
                { errorCode: 'classFull', title },
            );
        }
    }
};
