import { STAFF_ROLES } from '@madang/domain/members/roles';
import { runInputSchema } from '@madang/domain/shuttle/schemas';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { assertRunning } from './runs.js';

/** Makes the caller the run's attendant, and so the owner of its ride events. */
export const reassignShuttleRun = defineCallable({
    access: STAFF_ROLES,
    schema: runInputSchema,
    handle: ({ academyId, runId }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const { db, caller, transaction } = scope;
            const run = await requireAcademyDocument(scope, 'shuttleRuns', runId);
            assertRunning(run);

            transaction.update(db.doc(`shuttleRuns/${runId}`), {
                attendantId: caller.authUserId,
                attendantName: caller.name,
            });
            writeAuditLog(scope, 'reassignShuttleRun', {
                runId,
                previousAttendantId: run.attendantId,
            });
        }),
});
