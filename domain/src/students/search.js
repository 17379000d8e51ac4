import { matchesSearchText } from '../names.js';

const PHONE_SUFFIX_PATTERN = /^\d{4,11}$/;

/** Matches the student's name, its initial consonants, or the last digits of a guardian's phone. */
export const matchesStudentSearch = (student, searchText) => {
    const digits = searchText.replace(/[\s-]/g, '');
    return PHONE_SUFFIX_PATTERN.test(digits)
        ? student.contacts.some(({ phone }) => phone.endsWith(digits))
        : matchesSearchText(student.name, searchText);
};
