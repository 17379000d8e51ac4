import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { saveShuttleRouteSchema } from '@madang/domain/shuttle/schemas';
import differenceBy from 'lodash/differenceBy.js';
import sortBy from 'lodash/sortBy.js';

import { defineCallable } from '../core/defineCallable.js';
import { findUpsertTarget } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { assertStopsUnused } from './stops.js';

export const saveShuttleRoute = defineCallable({
    access: OPERATOR_ROLES,
    schema: saveShuttleRouteSchema,
    handle: ({ academyId, route }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const storedRoute = await findUpsertTarget(scope, 'shuttleRoutes', route.id);
            await assertStopsUnused(scope, differenceBy(storedRoute?.stops, route.stops, 'id'));

            scope.transaction.set(scope.db.doc(`shuttleRoutes/${route.id}`), {
                ...route,
                academyId,
                stops: sortBy(route.stops, 'order'),
            });
        }),
});
