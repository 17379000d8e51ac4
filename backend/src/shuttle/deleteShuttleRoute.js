import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { deleteShuttleRouteSchema } from '@madang/domain/shuttle/schemas';

import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { assertStopsUnused } from './stops.js';

export const deleteShuttleRoute = defineCallable({
    access: OPERATOR_ROLES,
    schema: deleteShuttleRouteSchema,
    handle: ({ academyId, routeId }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const route = await requireAcademyDocument(scope, 'shuttleRoutes', routeId);
            await assertStopsUnused(scope, route.stops);
            scope.transaction.delete(scope.db.doc(`shuttleRoutes/${routeId}`));
        }),
});
