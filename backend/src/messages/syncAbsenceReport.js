import { getNextDateOnWeekday } from '@madang/domain/dates';

import {
    findAcademyDocument,
    findAcademyDocuments,
    readAcademyCollection,
} from '../core/documents.js';
import { defineInboxSync } from './defineInboxSync.js';

/** Returns the student's classes, booked make-ups included, that fall on a reported date. */
const readAffectedClasses = async (scope, student, { startDate, endDate }) => {
    const storedRows = await readAcademyCollection(
        scope,
        'attendance',
        ['studentId', '==', student.id],
        ['date', '>=', startDate],
        ['date', '<=', endDate],
    );
    const classIds = [...student.classIds, ...storedRows.map(({ classId }) => classId)];
    const classesById = await findAcademyDocuments(scope, 'classSessions', classIds);
    return [...classesById.values()].filter(
        ({ weekday }) => getNextDateOnWeekday(startDate, weekday) <= endDate,
    );
};

export const syncAbsenceReport = defineInboxSync({
    collection: 'absenceReports',
    buildMessages: async ({ studentId, authorId, kind, startDate, endDate, reason }, scope) => {
        const student = await findAcademyDocument(scope, 'students', studentId);
        if (!student) {
            return [];
        }
        const range = { startDate, endDate };
        const classSessions = await readAffectedClasses(scope, student, range);
        return [
            {
                recipientIds: classSessions.map(({ instructorId }) => instructorId),
                type: kind === 'absent' ? 'absenceReported' : 'notRidingReported',
                values: { name: student.name, range, reason, context: reason && 'withReason' },
                target: { type: 'dailyEntry', id: startDate },
                subjectIds: [studentId, authorId],
            },
        ];
    },
});
