import { applyStopAssignments, listStops, listStudentsAtStops } from '@madang/domain/shuttle/stops';
import { HttpsError } from 'firebase-functions/https';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';

import { readAcademyCollection } from '../core/documents.js';
import { readActiveStudents } from '../students/queries.js';

/** Throws `notFound` unless each of `optionalStopIds` is empty or a stop of the academy. */
export const assertStopsExist = async (scope, optionalStopIds) => {
    const stopIds = optionalStopIds.filter(Boolean);
    if (stopIds.length === 0) {
        return;
    }
    const routes = await readAcademyCollection(scope, 'shuttleRoutes');
    const [unknownStopId] = difference(stopIds, map(listStops(routes), 'id'));
    if (unknownStopId) {
        throw new HttpsError('not-found', `No route has stopId=${unknownStopId}`, {
            errorCode: 'notFound',
        });
    }
};

/** Throws `stopInUse` if a student uses one of `stops` once `stopAssignments` are applied. */
export const assertStopsUnused = async (scope, stops, stopAssignments = []) => {
    if (stops.length === 0) {
        return;
    }
    const stopIds = map(stops, 'id');
    const activeStudents = applyStopAssignments(await readActiveStudents(scope), stopAssignments);
    const students = listStudentsAtStops(activeStudents, stopIds);
    if (students.length > 0) {
        throw new HttpsError(
            'failed-precondition',
            `stopIds=${stopIds} are used by studentIds=${map(students, 'id')}`,
            { errorCode: 'stopInUse', names: map(students, 'name').sort().join(', ') },
        );
    }
};
