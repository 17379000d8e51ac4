import { getSeatClassIds } from '@madang/domain/students/enrollments';

import { bindCallable } from './firebase';
import { describeAcademyQuery, describeDocument } from './queries';

export const queryActiveStudents = (academyId) =>
    describeAcademyQuery('students', academyId, {
        filters: [['status', '==', 'active']],
        cacheName: 'activeStudents',
    });

export const queryWithdrawnStudents = (academyId) =>
    describeAcademyQuery('students', academyId, { filters: [['status', '==', 'withdrawn']] });

export const queryStudentsWithoutGuardian = (academyId) =>
    describeAcademyQuery('students', academyId, { filters: [['guardianIds', '==', []]] });

export const queryOwnChildren = ({ academyId, authUserId }) =>
    describeAcademyQuery('students', academyId, {
        filters: [['guardianIds', 'array-contains', authUserId]],
        cacheName: 'ownChildren',
    });

export const queryStudent = (studentId) => describeDocument('students', studentId);

/** The rules admit a guardian's query for one child at a time. */
export const describeStudentQuery = (
    collectionName,
    student,
    { filters = [], cacheName, ...options } = {},
) =>
    describeAcademyQuery(collectionName, student.academyId, {
        ...options,
        filters: [['studentId', '==', student.id], ...filters],
        cacheName: cacheName && `${student.id}/${cacheName}`,
    });

export const saveStudent = bindCallable('saveStudent');
export const withdrawStudent = bindCallable('withdrawStudent');
export const reenrollStudent = bindCallable('reenrollStudent');
export const deleteStudent = bindCallable('deleteStudent');
export const removeGuardian = bindCallable('removeGuardian');

/** Saves `changes` to `student`, and keeps the fields that they omit. */
export const updateStudent = (firebase, { student, today, changes, effectiveDate }) => {
    const { academyId, id, name, birthDate, enrollments } = student;
    const classIds = getSeatClassIds(enrollments, today);
    return saveStudent(firebase, {
        academyId,
        student: { id, name, birthDate, classIds, ...changes },
        effectiveDate,
    });
};
