import { getCurrentInstant, getToday } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { createRideEvent } from '@madang/domain/shuttle/rideEvent';
import { startShuttleRunSchema } from '@madang/domain/shuttle/schemas';
import { findStudentStop } from '@madang/domain/shuttle/stops';

import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runIdempotentCreate } from '../core/transactions.js';
import { reserveRiders } from './riders.js';

const createRun = async (scope, { studentIds, ...fields }) => {
    const { db, clock, caller, transaction } = scope;
    const route = await requireAcademyDocument(scope, 'shuttleRoutes', fields.routeId);
    const students = await reserveRiders(scope, studentIds);
    const run = {
        ...fields,
        routeName: route.name,
        date: getToday(clock),
        status: 'running',
        startedBy: caller.authUserId,
        attendantId: caller.authUserId,
        attendantName: caller.name,
        isVehicleEmpty: false,
        startedAt: getCurrentInstant(clock),
        endedAt: null,
    };

    transaction.create(db.doc(`shuttleRuns/${run.id}`), run);
    for (const student of students) {
        const id = `${run.id}_${student.id}`;
        const stop = findStudentStop(route, student, run.direction);
        const rideEvent = createRideEvent({ id, run, student, stop, at: run.startedAt });
        transaction.create(db.doc(`rideEvents/${id}`), rideEvent);
    }
};

export const startShuttleRun = defineCallable({
    access: STAFF_ROLES,
    schema: startShuttleRunSchema,
    handle: (input, context) => {
        const { academyId, id } = input;
        const target = { academyId, collection: 'shuttleRuns', id, input };
        return runIdempotentCreate(context, target, (scope) => createRun(scope, input));
    },
});
