import { isApplicationPending } from '@madang/domain/admissions/statuses';
import { getCurrentInstant } from '@madang/domain/dates';
import { HttpsError } from 'firebase-functions/https';
import pick from 'lodash/pick.js';

import { requireAcademyDocument } from '../core/documents.js';

/** The fields that the holder of an application's `statusToken` may read. */
const STATUS_FIELDS = ['academyId', 'ref', 'childName', 'status', 'rejectReason', 'createdAt'];

export const toStatusFields = (application) => pick(application, STATUS_FIELDS);

export const queryApplicationStatus = (db, applicationId) =>
    db.collection('applicationStatuses').where('applicationId', '==', applicationId);

export const requirePendingApplication = async (scope, applicationId) => {
    const application = await requireAcademyDocument(scope, 'applications', applicationId);
    if (!isApplicationPending(application)) {
        throw new HttpsError(
            'failed-precondition',
            `applicationId=${applicationId} has the final status=${application.status}`,
            { errorCode: 'applicationDecided' },
        );
    }
    return application;
};

/** A decision requires the status `contacted`, or `hasContacted` in the same call. */
export const requireDecidableApplication = async (scope, { applicationId, hasContacted }) => {
    const application = await requirePendingApplication(scope, applicationId);
    if (application.status !== 'contacted' && !hasContacted) {
        throw new HttpsError(
            'failed-precondition',
            `applicationId=${applicationId} has status=${application.status} and hasContacted=false`,
            { errorCode: 'contactRequired' },
        );
    }
    return application;
};

/**
 * Stores the caller's `changes` to `application`, and copies them and `statusFields` to its status
 * document. It reads before it writes, so it must precede the transaction's other writes.
 *
 * The application does not hold its status token: an operator who had read the token could
 * collect the family's invite after losing their role.
 */
export const saveApplicationChanges = async (scope, application, changes, statusFields) => {
    const { db, clock, caller, transaction } = scope;
    const statuses = await transaction.get(queryApplicationStatus(db, application.id));

    transaction.update(db.doc(`applications/${application.id}`), {
        ...changes,
        updatedBy: caller.authUserId,
        updatedAt: getCurrentInstant(clock),
    });
    for (const status of statuses.docs) {
        transaction.update(status.ref, {
            ...toStatusFields({ ...application, ...changes }),
            ...statusFields,
        });
    }
};
