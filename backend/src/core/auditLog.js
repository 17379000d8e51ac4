import { getCurrentInstant } from '@madang/domain/dates';

/**
 * Records in `scope.transaction` who changed money, roles, guardians or enrollment. `details`
 * holds ids and amounts, never personal details. `actorId` is null for a job or a webhook.
 */
export const writeAuditLog = ({ db, clock, caller, transaction, academyId }, action, details) => {
    const reference = db.collection('auditLogs').doc();
    transaction.create(reference, {
        id: reference.id,
        academyId,
        action,
        actorId: caller?.authUserId ?? null,
        details,
        createdAt: getCurrentInstant(clock),
    });
};
