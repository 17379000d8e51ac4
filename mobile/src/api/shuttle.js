import { getRideChanges } from '@madang/domain/shuttle/rides';
import { doc, runTransaction } from 'firebase/firestore';

import { bindCallable } from './firebase';
import { describeAcademyQuery, describeDocument } from './queries';
import { describeStudentQuery } from './students';

export const queryRoutes = (academyId) =>
    describeAcademyQuery('shuttleRoutes', academyId, { cacheName: 'routes' });

export const queryRunningRuns = (academyId) =>
    describeAcademyQuery('shuttleRuns', academyId, {
        filters: [['status', '==', 'running']],
        cacheName: 'runningRuns',
    });

export const queryEndedRuns = (academyId, date) =>
    describeAcademyQuery('shuttleRuns', academyId, {
        filters: [
            ['status', '==', 'ended'],
            ['date', '==', date],
        ],
    });

export const queryRun = (runId) => describeDocument('shuttleRuns', runId);

export const queryRunRideEvents = (academyId, runId) =>
    describeAcademyQuery('rideEvents', academyId, { filters: [['runId', '==', runId]] });

/** A cached result can be of an earlier `date`, so callers select events by run or by date. */
export const queryRideEventsFrom = (academyId, date) =>
    describeAcademyQuery('rideEvents', academyId, {
        filters: [['date', '>=', date]],
        cacheName: 'rideEvents',
    });

export const queryStudentRideEventsFrom = (student, date) =>
    describeStudentQuery('rideEvents', student, {
        filters: [['date', '>=', date]],
        cacheName: 'rideEvents',
    });

/** A mark that is not newer than the stored one changes nothing, so repeating it is safe. */
const applyRideMark = (db, mark) =>
    runTransaction(db, async (transaction) => {
        const reference = doc(db, 'rideEvents', mark.rideEventId);
        const rideEvent = (await transaction.get(reference)).data();
        if (rideEvent.at >= mark.at) {
            return { status: rideEvent.at === mark.at ? 'applied' : 'superseded' };
        }
        const changes = getRideChanges(rideEvent, mark);
        if (!changes) {
            return { status: 'rejected', errorCode: 'invalidRideStep' };
        }
        transaction.update(reference, changes);
        return { status: 'applied' };
    });

/**
 * Returns the queue result of a ride mark. An attempt that timed out can commit between this one's
 * read and write, which the rules then deny. So a denial is final only when it is repeated.
 */
export const saveRideMark = async ({ db }, mark) => {
    try {
        return await applyRideMark(db, mark);
    } catch (error) {
        if (error.code !== 'permission-denied') {
            throw error;
        }
        return applyRideMark(db, mark);
    }
};

export const saveShuttleRoute = bindCallable('saveShuttleRoute');
export const deleteShuttleRoute = bindCallable('deleteShuttleRoute');
export const startShuttleRun = bindCallable('startShuttleRun');
export const addShuttleRider = bindCallable('addShuttleRider');
export const reassignShuttleRun = bindCallable('reassignShuttleRun');
export const endShuttleRun = bindCallable('endShuttleRun');
