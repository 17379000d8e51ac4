import { occursOnDate } from '@madang/domain/classes/occurrences';
import { createCancellationSchema } from '@madang/domain/classes/schemas';
import { getCurrentInstant, getToday } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';

import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runIdempotentCreate } from '../core/transactions.js';
import { assertCanCancel, notifyAffectedFamilies } from './cancellations.js';

/** No cancellation starts in the past, and a class is cancelled for one of its own dates. */
const assertCancellableDates = ({ startDate, endDate }, classSession, today) => {
    const matchesClass =
        !classSession || (startDate === endDate && occursOnDate(classSession, startDate));
    if (startDate < today || !matchesClass) {
        throw new HttpsError(
            'invalid-argument',
            `startDate=${startDate} through endDate=${endDate} cannot be cancelled on today=${today}`,
            { errorCode: 'invalidCancellationDate' },
        );
    }
};

const storeCancellation = async (scope, fields) => {
    const { db, clock, caller, transaction, academyId } = scope;
    const { id, classId } = fields;
    await assertCanCancel(scope, classId);
    const classSession = classId && (await requireAcademyDocument(scope, 'classSessions', classId));
    assertCancellableDates(fields, classSession, getToday(clock));

    const cancellation = {
        ...fields,
        academyId,
        classTitle: classSession?.title ?? null,
        createdBy: caller.authUserId,
        createdAt: getCurrentInstant(clock),
    };
    transaction.create(db.doc(`classCancellations/${id}`), cancellation);
    return cancellation;
};

export const createCancellation = defineCallable({
    access: STAFF_ROLES,
    schema: createCancellationSchema,
    handle: async (input, context) => {
        const { academyId, cancellation: fields } = input;
        const target = { academyId, collection: 'classCancellations', id: fields.id, input };
        const cancellation = await runIdempotentCreate(context, target, (scope) =>
            storeCancellation(scope, fields),
        );

        const type = fields.classId === null ? 'academyClosed' : 'classCancelled';
        await notifyAffectedFamilies(context, type, cancellation);
    },
});
