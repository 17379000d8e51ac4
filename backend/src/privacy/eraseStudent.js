import { isInvoiceOpen } from '@madang/domain/tuition/invoices';

import { commitAuditLog } from '../core/auditLog.js';
import { deleteMatchingDocuments, updateMatchingDocuments } from '../core/bulkWrites.js';
import { queryAcademyDocuments, readAcademyCollection } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { deleteSubjectNotifications } from '../notifications/subjects.js';
import { applyWithdrawal } from '../students/enrollment.js';
import { eraseApplication } from './eraseApplication.js';

/** The collections whose documents belong to the child in their `studentId`. */
const STUDENT_COLLECTIONS = [
    'absencePatterns',
    'absenceReports',
    'attendance',
    'progressNotes',
    'rideEvents',
    'tuitionPlans',
];

const ANONYMIZED_FIELDS = { studentId: null, studentName: null, memo: '' };

const anonymizeInvoices = async (scope, studentId) => {
    const invoices = await readAcademyCollection(scope, 'invoices', ['studentId', '==', studentId]);
    for (const invoice of invoices) {
        scope.transaction.update(scope.db.doc(`invoices/${invoice.id}`), {
            ...ANONYMIZED_FIELDS,
            ...(isInvoiceOpen(invoice) && { status: 'cancelled', pendingSince: null }),
        });
    }
};

/** An invite that also covers a sibling stays valid for the sibling. */
const removeFromInvites = async (scope, studentId) => {
    const invites = await readAcademyCollection(scope, 'invites', [
        'studentIds',
        'array-contains',
        studentId,
    ]);
    for (const invite of invites) {
        const reference = scope.db.doc(`invites/${invite.id}`);
        const studentIds = invite.studentIds.filter((id) => id !== studentId);
        await (studentIds.length > 0 ? reference.update({ studentIds }) : reference.delete());
    }
};

/**
 * Erases a child's data. Invoices stay, anonymized, and the open ones are cancelled. The student
 * is withdrawn first and deleted last, so that an interrupted erasure can be repeated.
 */
export const eraseStudent = async (scope, studentId) => {
    const { db, academyId } = scope;
    const runTransaction = (execute) =>
        runAcademyTransaction(scope, academyId, (transactionScope) =>
            execute(transactionScope, studentId),
        );
    const queryByStudent = (collection, field = 'studentId') =>
        queryAcademyDocuments(db, collection, academyId).where(field, '==', studentId);

    await runTransaction(applyWithdrawal);
    await runTransaction(anonymizeInvoices);
    const applications = await readAcademyCollection(scope, 'applications', [
        'studentId',
        '==',
        studentId,
    ]);
    await Promise.all([
        ...applications.map((application) => eraseApplication(db, application)),
        ...STUDENT_COLLECTIONS.map((collection) =>
            deleteMatchingDocuments(queryByStudent(collection)),
        ),
        deleteSubjectNotifications(scope, studentId),
        removeFromInvites(scope, studentId),
        // An operator's typed reason for a refund or a revert can name the family.
        updateMatchingDocuments(queryByStudent('auditLogs', 'details.studentId'), {
            'details.reason': null,
        }),
    ]);

    await commitAuditLog(scope, 'deleteStudent', { studentId });
    await db.doc(`students/${studentId}`).delete();
};
