import { isOpenBooking } from '@madang/domain/attendance/makeUps';
import { listEnrolledStudents } from '@madang/domain/students/enrollments';
import { HttpsError } from 'firebase-functions/https';

import { findAcademyDocuments, readAcademyCollection } from '../core/documents.js';
import { readActiveStudents } from '../students/queries.js';

/** Returns the active students who hold a seat in `classId` on `date` or later. */
export const readEnrolledStudents = async (scope, classId, date) => {
    const students = await readActiveStudents(scope, ['classIds', 'array-contains', classId]);
    return listEnrolledStudents(students, classId, date);
};

/** Returns the students who are booked into `classId` on `date` for a make-up. */
export const readBookedStudents = async (scope, classId, date) => {
    const rows = await readAcademyCollection(
        scope,
        'attendance',
        ['date', '==', date],
        ['classId', '==', classId],
    );
    const studentIds = rows.filter(isOpenBooking).map(({ studentId }) => studentId);
    return [...(await findAcademyDocuments(scope, 'students', studentIds)).values()];
};

/** Throws `classFull` unless each of `classSessions` has a seat for `studentId` from `date` on. */
export const assertFreeSeats = async (scope, classSessions, { studentId, date }) => {
    for (const { id, title, capacity } of classSessions) {
        const students = await readEnrolledStudents(scope, id, date);
        const enrolledCount = students.filter((student) => student.id !== studentId).length;
        if (enrolledCount >= capacity) {
            throw new HttpsError(
                'failed-precondition',
                `classId=${id} has enrolledCount=${enrolledCount}, capacity=${capacity}`,
                { errorCode: 'classFull', title },
            );
        }
    }
};
