import { deleteCancellationSchema } from '@madang/domain/classes/schemas';
import { addDays, getToday } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';

import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { assertCanCancel, notifyAffectedFamilies } from './cancellations.js';

/** Reopens the dates from today on, and returns that part. Past dates stay closed. */
const reopenRemainingDates = async (scope, cancellationId) => {
    const { db, clock, transaction } = scope;
    const today = getToday(clock);
    const cancellation = await requireAcademyDocument(scope, 'classCancellations', cancellationId);
    await assertCanCancel(scope, cancellation.classId);
    if (cancellation.endDate < today) {
        throw new HttpsError(
            'failed-precondition',
            `endDate=${cancellation.endDate} is before today=${today}`,
            {
                errorCode: 'invalidCancellationDate',
            },
        );
    }

    const reference = db.doc(`classCancellations/${cancellationId}`);
    if (cancellation.startDate >= today) {
        transaction.delete(reference);
        return cancellation;
    }
    transaction.update(reference, { endDate: addDays(today, -1) });
    return { ...cancellation, startDate: today };
};

export const deleteCancellation = defineCallable({
    access: STAFF_ROLES,
    schema: deleteCancellationSchema,
    handle: async ({ academyId, cancellationId }, context) => {
        const reopenedPart = await runAcademyTransaction(context, academyId, (scope) =>
            reopenRemainingDates(scope, cancellationId),
        );
        await notifyAffectedFamilies(context, 'cancellationRemoved', reopenedPart);
    },
});
