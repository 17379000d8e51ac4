import { getToday } from '@madang/domain/dates';
import { changeEnrollments, getSeatClassIds } from '@madang/domain/students/enrollments';
import max from 'lodash/max.js';

import { assertFreeSeats } from '../classes/seats.js';
import { writeAuditLog } from '../core/auditLog.js';
import { requireAcademyDocument, requireAcademyDocuments } from '../core/documents.js';
import { assertNotRiding, readRunningRideEvents } from '../shuttle/riders.js';

/**
 * Returns the `enrollments` and `classIds` of `student` when they take exactly `classIds` from
 * `effectiveDate` on. Throws unless each class that they join has a free seat.
 */
export const prepareClassChange = async (scope, student, { classIds, effectiveDate }) => {
    const today = getToday(scope.clock);
    const seatDate = max([today, effectiveDate]);
    const ongoingClassIds = student.enrollments
        .filter(({ startDate, endDate }) => startDate <= seatDate && endDate === null)
        .map(({ classId }) => classId);
    const joinedClassIds = classIds.filter((classId) => !ongoingClassIds.includes(classId));
    const joinedClasses = await requireAcademyDocuments(scope, 'classSessions', joinedClassIds);
    await assertFreeSeats(scope, joinedClasses, { studentId: student.id, date: seatDate });

    const enrollments = changeEnrollments(student.enrollments, classIds, effectiveDate);
    return { enrollments, classIds: getSeatClassIds(enrollments, today) };
};

/** Frees the student's seats and stops from today on, and keeps their history. */
export const applyWithdrawal = async (scope, studentId) => {
    const { db, clock, transaction } = scope;
    const student = await requireAcademyDocument(scope, 'students', studentId);
    assertNotRiding(await readRunningRideEvents(scope, [studentId]));

    transaction.update(db.doc(`students/${studentId}`), {
        status: 'withdrawn',
        enrollments: changeEnrollments(student.enrollments, [], getToday(clock)),
        classIds: [],
        shuttleStopId: null,
        toHomeStopId: null,
    });
    writeAuditLog(scope, 'withdrawStudent', { studentId });
};
