import { saveClassSessionsSchema } from '@madang/domain/classes/schemas';
import { getToday } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';
import unionBy from 'lodash/unionBy.js';

import { assertProgramOffered } from '../academies/programs.js';
import { readAcademy } from '../academies/readAcademy.js';
import { defineCallable } from '../core/defineCallable.js';
import { findUpsertTarget, readAcademyCollection } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { requireStaffMember } from '../members/staff.js';
import { assertCanManageClass, assertNoInstructorConflict } from './assertions.js';
import { notifyClassMove } from './notifyClassMove.js';
import { readEnrolledStudents } from './seats.js';

const assertCapacityCoversEnrollment = ({ id, capacity }, enrolledCount) => {
    if (capacity < enrolledCount) {
        throw new HttpsError(
            'failed-precondition',
            `classId=${id} has enrolledCount=${enrolledCount}, above capacity=${capacity}`,
            { errorCode: 'capacityBelowEnrollment', enrolledCount },
        );
    }
};

const getWeekdayHistory = (candidate, existing, today) =>
    existing?.weekday === candidate.weekday
        ? { weekdayStartDate: existing.weekdayStartDate, previousWeekday: existing.previousWeekday }
        : { weekdayStartDate: today, previousWeekday: existing?.weekday ?? null };

const isMoved = (stored, saved) =>
    stored.id === saved.id &&
    ['weekday', 'start', 'end'].some((field) => stored[field] !== saved[field]);

/** Validates `candidate` and returns the document to store. */
const prepareClassSession = async (scope, academy, candidate) => {
    const { clock, caller, academyId } = scope;
    const today = getToday(clock);
    const existing = await findUpsertTarget(scope, 'classSessions', candidate.id);
    assertCanManageClass(caller, candidate);
    assertProgramOffered(academy, candidate.program);
    const instructor = await requireStaffMember(scope, candidate.instructorId);
    if (existing) {
        assertCanManageClass(caller, existing);
        const students = await readEnrolledStudents(scope, candidate.id, today);
        assertCapacityCoversEnrollment(candidate, students.length);
    }

    return {
        ...candidate,
        ...getWeekdayHistory(candidate, existing, today),
        academyId,
        instructorName: instructor.name,
    };
};

/** Stores all `candidates` or none, and returns those whose day or time changed. */
const storeClassSessions = async (scope, candidates) => {
    const { db, transaction } = scope;
    const academy = await readAcademy(scope);
    const storedClasses = await readAcademyCollection(scope, 'classSessions');
    const savedClasses = [];
    for (const candidate of candidates) {
        savedClasses.push(await prepareClassSession(scope, academy, candidate));
    }

    const resultingClasses = unionBy(savedClasses, storedClasses, 'id');
    for (const classSession of savedClasses) {
        assertNoInstructorConflict(classSession, resultingClasses);
        transaction.set(db.doc(`classSessions/${classSession.id}`), classSession);
    }
    return savedClasses.filter((saved) => storedClasses.some((stored) => isMoved(stored, saved)));
};

export const saveClassSessions = defineCallable({
    access: STAFF_ROLES,
    schema: saveClassSessionsSchema,
    handle: async ({ academyId, classSessions }, context) => {
        const movedClasses = await runAcademyTransaction(context, academyId, (scope) =>
            storeClassSessions(scope, classSessions),
        );
        await Promise.all(
            movedClasses.map((classSession) => notifyClassMove(context, classSession)),
        );
    },
});
