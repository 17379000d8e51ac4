import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { saveShuttleRouteSchema } from '@madang/domain/shuttle/schemas';
import differenceBy from 'lodash/differenceBy.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';

import { defineCallable } from '../core/defineCallable.js';
import { findUpsertTarget, requireAcademyDocuments } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { assertStudentActive } from '../students/assertStudentActive.js';
import { assertStopsUnused } from './stops.js';

const storeRoute = async (scope, { route, stopAssignments }) => {
    const { db, transaction, academyId } = scope;
    const storedRoute = await findUpsertTarget(scope, 'shuttleRoutes', route.id);
    const studentIds = map(stopAssignments, 'studentId');
    const assignedStudents = await requireAcademyDocuments(scope, 'students', studentIds);
    assignedStudents.forEach(assertStudentActive);
    const removedStops = differenceBy(storedRoute?.stops, route.stops, 'id');
    await assertStopsUnused(scope, removedStops, stopAssignments);

    transaction.set(db.doc(`shuttleRoutes/${route.id}`), {
        ...route,
        academyId,
        stops: sortBy(route.stops, 'order'),
    });
    for (const { studentId, stopId } of stopAssignments) {
        transaction.update(db.doc(`students/${studentId}`), { shuttleStopId: stopId });
    }
};

export const saveShuttleRoute = defineCallable({
    access: OPERATOR_ROLES,
    schema: saveShuttleRouteSchema,
    handle: (input, context) =>
        runAcademyTransaction(context, input.academyId, (scope) => storeRoute(scope, input)),
});
