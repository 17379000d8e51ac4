import {
    CONSECUTIVE_ABSENCE_THRESHOLD,
    findAbsencePattern,
    RECENT_ABSENCE_THRESHOLD,
} from '@madang/domain/assistant/absencePattern';
import { addDays, getToday } from '@madang/domain/dates';
import countBy from 'lodash/countBy.js';
import differenceBy from 'lodash/differenceBy.js';
import orderBy from 'lodash/orderBy.js';

import { defineJob, EVERY_DAY } from '../core/defineJob.js';
import { findAcademyDocument, readAcademyCollection } from '../core/documents.js';
import { processIndependently } from '../core/processIndependently.js';

/** Covers the last six classes of a weekly student, with two closed weeks among them. */
const HISTORY_DAYS = 56;
const MIN_ABSENCE_COUNT = Math.min(CONSECUTIVE_ABSENCE_THRESHOLD, RECENT_ABSENCE_THRESHOLD);
const CONCURRENCY = 50;

/** Reads the absences first, so that only the few students who can match have their history read. */
const findPatterns = async (scope) => {
    const inHistory = ['date', '>=', addDays(getToday(scope.clock), -HISTORY_DAYS)];
    const absences = await readAcademyCollection(
        scope,
        'attendance',
        ['state', '==', 'absent'],
        inHistory,
    );
    const candidateIds = Object.entries(countBy(absences, 'studentId'))
        .filter(([, absenceCount]) => absenceCount >= MIN_ABSENCE_COUNT)
        .map(([studentId]) => studentId);

    const findStudentPattern = async (studentId) => {
        const student = await findAcademyDocument(scope, 'students', studentId);
        if (student?.status !== 'active') {
            return null;
        }
        const rows = await readAcademyCollection(
            scope,
            'attendance',
            ['studentId', '==', studentId],
            inHistory,
        );
        const markedRows = rows.filter(({ state }) => state !== 'expected');
        const pattern = findAbsencePattern(
            orderBy(markedRows, ['date', 'start'], ['desc', 'desc']),
        );
        return pattern && { ...pattern, id: studentId, academyId: scope.academyId, studentId };
    };
    return (await Promise.all(candidateIds.map(findStudentPattern))).filter(Boolean);
};

const replacePatterns = async (scope) => {
    const { db } = scope;
    const patterns = await findPatterns(scope);
    const storedPatterns = await readAcademyCollection(scope, 'absencePatterns');

    const batch = db.batch();
    for (const { id } of differenceBy(storedPatterns, patterns, 'id')) {
        batch.delete(db.doc(`absencePatterns/${id}`));
    }
    for (const pattern of patterns) {
        batch.set(db.doc(`absencePatterns/${pattern.id}`), pattern);
    }
    await batch.commit();
};

/** Evaluates the assistant's rules that need history, so that Staff home reads none. */
export const detectAbsencePatterns = defineJob({
    schedule: EVERY_DAY,
    handle: async (context) => {
        const academies = await context.db.collection('academies').select().get();
        await processIndependently(
            academies.docs,
            ({ id }) => replacePatterns({ ...context, academyId: id }),
            {
                concurrency: CONCURRENCY,
            },
        );
    },
});
