import countBy from 'lodash/countBy.js';

import { addDays, isDateInRange } from '../dates.js';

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

/** Returns the number of active `students` who hold a seat on `date` or later, by class id. */
export const countEnrolledStudents = (students, date) =>
    countBy(
        students
            .filter(({ status }) => status === 'active')
            .flatMap(({ enrollments }) => getSeatClassIds(enrollments, date)),
    );

export const isEnrolledOnDate = (student, classId, date) =>
    student.enrollments.some(
        (enrollment) => enrollment.classId === classId && isDateInRange(date, enrollment),
    );

export const isOnLeave = (student, date) =>
    student.leaves.some((leave) => isDateInRange(date, leave));

/** Returns those of `classSessions` in which `student` holds a seat on `date` or later. */
export const listStudentClasses = (student, classSessions, date) => {
    const classIds = getSeatClassIds(student.enrollments, date);
    return classSessions.filter(({ id }) => classIds.includes(id));
};

export const listStudentPrograms = (student, classSessions, date) =>
    [
        ...new Set(listStudentClasses(student, classSessions, date).map(({ program }) => program)),
    ].sort();

/**
 * Returns the enrollments of a student who takes exactly `classIds` from `effectiveDate` on.
 * Earlier dates are unchanged, and the enrollments of one class never overlap.
 */
export const changeEnrollments = (enrollments, classIds, effectiveDate) => {
    const previousDate = addDays(effectiveDate, -1);
    const earlierEnrollments = enrollments
        .filter(({ startDate }) => startDate < effectiveDate)
        .map((enrollment) => {
            if (!isDateInRange(previousDate, enrollment)) {
                return enrollment;
            }
            const isContinued = classIds.includes(enrollment.classId);
            return { ...enrollment, endDate: isContinued ? null : previousDate };
        });

    const continuedClassIds = getSeatClassIds(earlierEnrollments, effectiveDate);
    const newEnrollments = classIds
        .filter((classId) => !continuedClassIds.includes(classId))
        .map((classId) => ({ classId, startDate: effectiveDate, endDate: null }));
    return [...earlierEnrollments, ...newEnrollments];
};

/** Returns `active`, `onLeave` or `withdrawn`. */
export const getStudentStatus = (student, date) =>
    student.status === 'active' && isOnLeave(student, date) ? 'onLeave' : student.status;

/** Returns the parts of `leaves` that lie before `date`. */
export const listLeavesBefore = (leaves, date) =>
    leaves
        .filter(({ startDate }) => startDate < date)
        .map((leave) => (leave.endDate < date ? leave : { ...leave, endDate: addDays(date, -1) }));
