import { isOpenBooking } from '@madang/domain/attendance/makeUps';
import { cancelMakeUpSchema } from '@madang/domain/attendance/schemas';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';

import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { notifyMakeUp } from './notifyMakeUp.js';

const deleteBooking = async (scope, attendanceId) => {
    const row = await requireAcademyDocument(scope, 'attendance', attendanceId);
    if (!isOpenBooking(row)) {
        throw new HttpsError(
            'failed-precondition',
            `attendanceId=${attendanceId} has state=${row.state}, makeUpForId=${row.makeUpForId}`,
            { errorCode: 'makeUpAlreadyMarked' },
        );
    }
    scope.transaction.delete(scope.db.doc(`attendance/${attendanceId}`));
    return row;
};

export const cancelMakeUp = defineCallable({
    access: STAFF_ROLES,
    schema: cancelMakeUpSchema,
    handle: async ({ academyId, attendanceId }, context) => {
        const row = await runAcademyTransaction(context, academyId, (scope) =>
            deleteBooking(scope, attendanceId),
        );
        await notifyMakeUp(context, 'makeUpCancelled', row);
    },
});
