import { getCurrentInstant } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { endShuttleRunSchema } from '@madang/domain/shuttle/schemas';

import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { assertNotRiding, readRideEvents } from './riders.js';
import { assertAttendant } from './runs.js';

export const endShuttleRun = defineCallable({
    access: STAFF_ROLES,
    schema: endShuttleRunSchema,
    handle: ({ academyId, runId, isVehicleEmpty }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const { db, clock, caller, transaction } = scope;
            const run = await requireAcademyDocument(scope, 'shuttleRuns', runId);
            assertAttendant(run, caller);
            const isRetry = run.status === 'ended';
            if (isRetry) {
                return;
            }
            assertNotRiding(await readRideEvents(scope, runId), 'ridersRemaining');

            transaction.update(db.doc(`shuttleRuns/${runId}`), {
                status: 'ended',
                isVehicleEmpty,
                endedAt: getCurrentInstant(clock),
            });
        }),
});
