import { isDateInRange } from '../dates.js';

/** Returns the classes in which `enrollments` hold a seat on `date` or later. */
export const getSeatClassIds = (enrollments, date) => {
    const unfinishedEnrollments = enrollments.filter(
        ({ endDate }) => endDate === null || endDate >= date,
    );
    return [...new Set(unfinishedEnrollments.map(({ classId }) => classId))];
};

/** Returns the active `students` who hold a seat in `classId` on `date` or later. */
export const listEnrolledStudents = (students, classId, date) =>
    students.filter(
        ({ status, enrollments }) =>
            status === 'active' && getSeatClassIds(enrollments, date).includes(classId),
    );

export const isEnrolledOnDate = (student, classId, date) =>
    student.enrollments.some(
        (enrollment) => enrollment.classId === classId && isDateInRange(date, enrollment),
    );

export const isOnLeave = (student, date) =>
    student.leaves.some((leave) => isDateInRange(date, leave));
