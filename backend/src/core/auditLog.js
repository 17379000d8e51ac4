import { getCurrentInstant } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';

/**
 * Records in `scope.transaction` who changed money, roles, guardians or enrollment. `details`
 * holds ids and amounts, never personal details. `actorId` is null for a job or a webhook.
 */
export const writeAuditLog = (scope, action, details, id = generateId()) => {
    const { db, clock, caller, transaction, academyId } = scope;
    transaction.create(db.doc(`auditLogs/${id}`), {
        id,
        academyId,
        action,
        actorId: caller?.authUserId ?? null,
        details,
        createdAt: getCurrentInstant(clock),
    });
};

/** Records a change that is too large for one transaction. */
export const commitAuditLog = (scope, action, details) =>
    scope.db.runTransaction(async (transaction) =>
        writeAuditLog({ ...scope, transaction }, action, details),
    );
