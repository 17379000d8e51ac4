import { isOperator } from '@madang/domain/members/roles';

import { createPermissionError } from '../core/defineCallable.js';
import { readAcademyCollection, requireAcademyDocument } from '../core/documents.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { readActiveStudents } from '../students/queries.js';
import { assertCanManageClass } from './assertions.js';
import { readBookedStudents, readEnrolledStudents } from './seats.js';

/** Returns the cancellations that end on or after `date`. */
export const readCancellationsFrom = (scope, date) =>
    readAcademyCollection(scope, 'classCancellations', ['endDate', '>=', date]);

/** Only an operator closes the academy. An instructor cancels their own classes. */
export const assertCanCancel = async (scope, classId) => {
    const { caller } = scope;
    if (isOperator(caller)) {
        return;
    }
    if (classId === null) {
        throw createPermissionError(`role=${caller.role} cannot close the academy`);
    }
    assertCanManageClass(caller, await requireAcademyDocument(scope, 'classSessions', classId));
};

/** Sends the notification `type` to each family that `cancellation` affects. */
export const notifyAffectedFamilies = async (context, type, cancellation) => {
    const { id, academyId, classId, classTitle, startDate, endDate, reason } = cancellation;
    const scope = { ...context, academyId };
    const students =
        classId === null
            ? await readActiveStudents(scope)
            : await readEnrolledStudents(scope, classId, startDate);
    const bookedStudents =
        classId === null ? [] : await readBookedStudents(scope, classId, startDate);

    await sendNotifications(context, academyId, [
        {
            key: `${type}_${id}`,
            recipientIds: [...students, ...bookedStudents].flatMap(
                ({ guardianIds }) => guardianIds,
            ),
            type,
            values: { classTitle, reason, range: { startDate, endDate } },
            target: { type: 'schedule', id: startDate },
            subjectIds: [],
        },
    ]);
};
