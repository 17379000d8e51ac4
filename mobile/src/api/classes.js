import { bindCallable } from './firebase';
import { buildOverlapFilters, describeAcademyQuery, describeDocument } from './queries';

export const queryClassSessions = (academyId) =>
    describeAcademyQuery('classSessions', academyId, { cacheName: 'classSessions' });

export const queryClassSession = (classId) =>
    describeDocument('classSessions', classId, { cacheName: `classSession/${classId}` });

/** Returns the cancellations that end on or after `date`. See `queryAttendanceFrom` for the cache. */
export const queryCancellationsFrom = (academyId, date) =>
    describeAcademyQuery('classCancellations', academyId, {
        filters: [['endDate', '>=', date]],
        cacheName: 'cancellations',
    });

export const queryCancellations = (academyId, range) =>
    describeAcademyQuery('classCancellations', academyId, { filters: buildOverlapFilters(range) });

export const saveClassSessions = bindCallable('saveClassSessions');
export const deleteClassSession = bindCallable('deleteClassSession');
export const createCancellation = bindCallable('createCancellation');
export const deleteCancellation = bindCallable('deleteCancellation');
