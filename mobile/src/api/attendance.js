import { MARKED_STATES } from '@madang/domain/attendance/states';

import { bindCallable } from './firebase';
import { describeAcademyQuery } from './queries';
import { describeStudentQuery } from './students';

/**
 * Returns the rows of `date` and later. The range is open so that a result cached yesterday also
 * holds everything that was then known about today.
 */
export const queryAttendanceFrom = (academyId, date) =>
    describeAcademyQuery('attendance', academyId, {
        filters: [['date', '>=', date]],
        cacheName: 'attendance',
    });

export const queryAttendance = (academyId, date) =>
    describeAcademyQuery('attendance', academyId, { filters: [['date', '==', date]] });

export const queryStudentAttendanceFrom = (student, date) =>
    describeStudentQuery('attendance', student, {
        filters: [['date', '>=', date]],
        cacheName: 'attendance',
    });

export const queryStudentAttendance = (student, { startDate, endDate }) =>
    describeStudentQuery('attendance', student, {
        filters: [
            ['date', '>=', startDate],
            ['date', '<=', endDate],
        ],
    });

export const queryRecentMarks = (student, maxCount) =>
    describeStudentQuery('attendance', student, {
        filters: [['state', 'in', MARKED_STATES]],
        order: ['date', 'desc'],
        maxCount,
    });

export const queryAbsencePatterns = (academyId) =>
    describeAcademyQuery('absencePatterns', academyId, { cacheName: 'absencePatterns' });

export const generateAttendanceRows = bindCallable('generateAttendanceRows');
export const saveAttendanceMarks = bindCallable('saveAttendanceMarks');
export const bookMakeUp = bindCallable('bookMakeUp');
export const cancelMakeUp = bindCallable('cancelMakeUp');
