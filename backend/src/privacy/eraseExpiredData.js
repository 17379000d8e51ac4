import { REJECTED_APPLICATION_RETENTION_DAYS } from '@madang/domain/admissions/consent';
import { DAY_MS, toInstant } from '@madang/domain/dates';
import { ERASURE_DELAY_DAYS, NOTIFICATION_RETENTION_DAYS } from '@madang/domain/privacy/retention';

import { deleteMatchingDocuments } from '../core/bulkWrites.js';
import { defineJob, EVERY_DAY } from '../core/defineJob.js';
import { readDocuments } from '../core/documents.js';
import { processIndependently } from '../core/processIndependently.js';
import { eraseAccount } from './eraseAccount.js';
import { eraseApplication } from './eraseApplication.js';

/** A document expires `retentionDays` after the instant in its `field`. */
const RETENTION_POLICIES = [
    { collection: 'invites', field: 'expiresAt', retentionDays: 0 },
    ...['notifications', 'announcements', 'announcementReceipts'].map((collection) => ({
        collection,
        field: 'createdAt',
        retentionDays: NOTIFICATION_RETENTION_DAYS,
    })),
    { collection: 'idempotencyKeys', field: 'createdAt', retentionDays: 7 },
    { collection: 'rateLimits', field: 'createdAt', retentionDays: 1 },
];

const queryExpiredDocuments = ({ db, clock }, { collection, field, retentionDays }) =>
    db.collection(collection).where(field, '<=', toInstant(clock.now() - retentionDays * DAY_MS));

const eraseDueAccounts = async (context) => {
    const policy = {
        collection: 'deletionRequests',
        field: 'requestedAt',
        retentionDays: ERASURE_DELAY_DAYS,
    };
    const requests = await readDocuments(queryExpiredDocuments(context, policy));
    await processIndependently(requests, ({ id }) => eraseAccount(context, id));
};

const eraseRejectedApplications = async (context) => {
    const policy = {
        collection: 'applications',
        field: 'updatedAt',
        retentionDays: REJECTED_APPLICATION_RETENTION_DAYS,
    };
    const applications = await readDocuments(
        queryExpiredDocuments(context, policy).where('status', '==', 'rejected'),
    );
    await processIndependently(applications, (application) =>
        eraseApplication(context.db, application),
    );
};

const deleteExpiredDocuments = (context) =>
    processIndependently(RETENTION_POLICIES, (policy) =>
        deleteMatchingDocuments(queryExpiredDocuments(context, policy)),
    );

export const eraseExpiredData = defineJob({
    schedule: EVERY_DAY,
    handle: (context) =>
        processIndependently(
            [eraseDueAccounts, eraseRejectedApplications, deleteExpiredDocuments],
            (runStep) => runStep(context),
        ),
});
