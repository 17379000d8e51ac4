import { commitAuditLog } from '../core/auditLog.js';
import { deleteMatchingDocuments } from '../core/bulkWrites.js';
import { queryAcademyDocuments, readAcademyCollection } from '../core/documents.js';
import { processIndependently } from '../core/processIndependently.js';
import { eraseStudent } from './eraseStudent.js';

const CONCURRENCY = 10;

/** Everything but the students, the members and the anonymized financial records. */
const DELETED_COLLECTIONS = [
    'announcementReceipts',
    'announcements',
    'applications',
    'applicationStatuses',
    'classCancellations',
    'classSessions',
    'idempotencyKeys',
    'invites',
    'notifications',
    'shuttleRoutes',
    'shuttleRuns',
];

/** `lastOperator` is deleted last, so that an interrupted closure is repeated. */
export const closeAcademy = async (context, lastOperator) => {
    const { db } = context;
    const { academyId } = lastOperator;
    const scope = { ...context, academyId };

    const members = await readAcademyCollection(scope, 'members');
    const otherMembers = members.filter(({ id }) => id !== lastOperator.id);
    await Promise.all(otherMembers.map(({ id }) => db.doc(`members/${id}`).delete()));
    await commitAuditLog(scope, 'closeAcademy', { memberId: lastOperator.id });
    await db.doc(`academies/${academyId}`).delete();
    for (const collection of DELETED_COLLECTIONS) {
        await deleteMatchingDocuments(queryAcademyDocuments(db, collection, academyId));
    }
    const students = await readAcademyCollection(scope, 'students');
    await processIndependently(students, ({ id }) => eraseStudent(scope, id), {
        concurrency: CONCURRENCY,
    });
    await db.doc(`members/${lastOperator.id}`).delete();
};
