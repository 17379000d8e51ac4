import { matchesSearchText } from '../names.js';
import { getSeatClassIds, getStudentStatus } from './enrollments.js';

const PHONE_SUFFIX_PATTERN = /^\d{4,11}$/;

/** Matches the student's name, its initial consonants, or the last digits of a guardian's phone. */
export const matchesStudentSearch = (student, searchText) => {
    const digits = searchText.replace(/[\s-]/g, '');
    return PHONE_SUFFIX_PATTERN.test(digits)
        ? student.contacts.some(({ phone }) => phone.endsWith(digits))
        : matchesSearchText(student.name, searchText);
};

/** Returns the `students` who match each filter that is given. */
export const filterStudents = (
    students,
    { searchText = '', classId, program, status, classSessions, today },
) => {
    const programsByClassId = new Map(
        classSessions.map((classSession) => [classSession.id, classSession.program]),
    );
    return students.filter((student) => {
        const classIds = getSeatClassIds(student.enrollments, today);
        return (
            (!classId || classIds.includes(classId)) &&
            (!program || classIds.some((id) => programsByClassId.get(id) === program)) &&
            (!status || getStudentStatus(student, today) === status) &&
            matchesStudentSearch(student, searchText)
        );
    });
};
