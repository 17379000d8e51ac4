import { matchesPreferences, suggestPlacement } from '@madang/domain/admissions/placement';
import { getToday } from '@madang/domain/dates';

import { readEnrolledStudents } from '../classes/seats.js';
import { readAcademyCollection } from '../core/documents.js';

/** Reads outside any transaction: a suggestion is advice, and must not lock the students. */
export const computeSuggestion = async ({ db, clock, academyId }, application) => {
    const programClasses = await readAcademyCollection({ db, academyId }, 'classSessions', [
        'program',
        '==',
        application.program,
    ]);
    const addEnrolledCount = async (classSession) => {
        const students = await readEnrolledStudents(
            { db, academyId },
            classSession.id,
            getToday(clock),
        );
        return { ...classSession, enrolledCount: students.length };
    };
    const candidates = programClasses.filter((classSession) =>
        matchesPreferences(classSession, application),
    );
    return suggestPlacement(application, await Promise.all(candidates.map(addEnrolledCount)));
};
