import { getNextDateOnWeekday } from '@madang/domain/dates';
import map from 'lodash/map.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';

import {
    findAcademyDocument,
    findAcademyDocuments,
    readAcademyCollection,
} from '../core/documents.js';
import { defineInboxSync } from './defineInboxSync.js';

/** Returns whether the class occurs on a date that is in both `range` and an enrollment. */
const isEnrolledInRange = (student, { id, weekday }, range) =>
    student.enrollments.some(({ classId, startDate, endDate }) => {
        const firstDate = getNextDateOnWeekday(max([startDate, range.startDate]), weekday);
        return classId === id && firstDate <= min([endDate, range.endDate]);
    });

/** Returns the student's classes, booked make-ups included, that fall on a reported date. */
const readAffectedClasses = async (scope, student, { startDate, endDate }) => {
    const storedRows = await readAcademyCollection(
        scope,
        'attendance',
        ['studentId', '==', student.id],
        ['date', '>=', startDate],
        ['date', '<=', endDate],
    );
    const bookedClassIds = map(
        storedRows.filter(({ makeUpForId }) => makeUpForId !== null),
        'classId',
    );
    const classIds = [...student.classIds, ...bookedClassIds];
    const classesById = await findAcademyDocuments(scope, 'classSessions', classIds);
    return [...classesById.values()].filter(
        (classSession) =>
            bookedClassIds.includes(classSession.id) ||
            isEnrolledInRange(student, classSession, { startDate, endDate }),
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
