import { isRideActive } from '@madang/domain/shuttle/rides';
import { HttpsError } from 'firebase-functions/https';
import map from 'lodash/map.js';

import { readAcademyCollection, requireAcademyDocuments } from '../core/documents.js';
import { assertStudentActive } from '../students/assertStudentActive.js';

export const readRideEvents = (scope, runId) =>
    readAcademyCollection(scope, 'rideEvents', ['runId', '==', runId]);

/** Returns the ride events of `studentIds` in all running runs. */
export const readRunningRideEvents = async (scope, studentIds) => {
    const runs = await readAcademyCollection(scope, 'shuttleRuns', ['status', '==', 'running']);
    const rideEvents = await Promise.all(runs.map((run) => readRideEvents(scope, run.id)));
    return rideEvents.flat().filter(({ studentId }) => studentIds.includes(studentId));
};

/** Throws `errorCode`, with the riders' names, if one of `rideEvents` is waiting or on board. */
export const assertNotRiding = (rideEvents, errorCode = 'studentInRun') => {
    const activeRides = rideEvents.filter(isRideActive);
    if (activeRides.length > 0) {
        const studentIds = map(activeRides, 'studentId');
        throw new HttpsError(
            'failed-precondition',
            `studentIds=${studentIds} are waiting or on board`,
            {
                errorCode,
                studentIds,
                names: map(activeRides, 'studentName').sort().join(', '),
            },
        );
    }
};

/**
 * Returns the students of `studentIds`, who are about to join a run. It disables the undo of their
 * finished rides, which could otherwise put a child in two runs. It must be the last read.
 */
export const reserveRiders = async (scope, studentIds) => {
    const { db, transaction } = scope;
    const students = await requireAcademyDocuments(scope, 'students', studentIds);
    students.forEach(assertStudentActive);
    const rideEvents = await readRunningRideEvents(scope, studentIds);
    assertNotRiding(rideEvents);

    for (const { id } of rideEvents) {
        transaction.update(db.doc(`rideEvents/${id}`), { previousState: null });
    }
    return students;
};
