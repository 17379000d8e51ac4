import { getCurrentInstant } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { createRideEvent } from '@madang/domain/shuttle/rideEvent';
import { addShuttleRiderSchema } from '@madang/domain/shuttle/schemas';
import { findStudentStop } from '@madang/domain/shuttle/stops';
import min from 'lodash/min.js';

import { defineCallable } from '../core/defineCallable.js';
import { findAcademyDocument, requireAcademyDocument } from '../core/documents.js';
import { runIdempotentCreate } from '../core/transactions.js';
import { reserveRiders } from './riders.js';
import { assertAttendant, assertRunning } from './runs.js';

const createRider = async (scope, { id, runId, studentId, at: tappedAt }) => {
    const { db, clock, caller, transaction } = scope;
    const run = await requireAcademyDocument(scope, 'shuttleRuns', runId);
    assertRunning(run);
    assertAttendant(run, caller);
    const route = await findAcademyDocument(scope, 'shuttleRoutes', run.routeId);
    const [student] = await reserveRiders(scope, [studentId]);

    const stop = route && findStudentStop(route, student, run.direction);
    // createdAt selects the newest event of a rider, so it never comes from a phone's clock.
    const createdAt = getCurrentInstant(clock);
    const rideEvent = createRideEvent({ id, run, student, stop, at: min([tappedAt, createdAt]) });
    transaction.create(db.doc(`rideEvents/${id}`), { ...rideEvent, createdAt });
};

export const addShuttleRider = defineCallable({
    access: STAFF_ROLES,
    schema: addShuttleRiderSchema,
    handle: (input, context) => {
        const { academyId, id } = input;
        const target = { academyId, collection: 'rideEvents', id, input };
        return runIdempotentCreate(context, target, (scope) => createRider(scope, input));
    },
});
