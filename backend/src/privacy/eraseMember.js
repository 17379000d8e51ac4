import { isStaff, STAFF_ROLES } from '@madang/domain/members/roles';
import { unlinkGuardian } from '@madang/domain/students/guardians';

import { commitAuditLog } from '../core/auditLog.js';
import { deleteMatchingDocuments, updateMatchingDocuments } from '../core/bulkWrites.js';
import {
    queryAcademyDocuments,
    readAcademyCollection,
    requireAcademyDocument,
} from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { findSuccessor } from '../members/staff.js';
import { readChildren } from '../students/queries.js';
import { eraseApplication } from './eraseApplication.js';
import { eraseStudent } from './eraseStudent.js';

/**
 * Removes the member's details from a child who stays. A member can type any name and phone, so
 * those identify their records only among the records of their own children.
 */
const detachFromChild = async (scope, member, studentId) => {
    const { db, academyId } = scope;
    const applications = await readAcademyCollection(scope, 'applications', [
        'studentId',
        '==',
        studentId,
    ]);
    const ownApplications = applications.filter(
        ({ parentName, parentPhone }) => parentName === member.name || parentPhone === member.phone,
    );
    await Promise.all(ownApplications.map((application) => eraseApplication(db, application)));
    await deleteMatchingDocuments(
        queryAcademyDocuments(db, 'invites', academyId)
            .where('studentIds', 'array-contains', studentId)
            .where('recipientName', '==', member.name),
    );

    await runAcademyTransaction(scope, academyId, async (transactionScope) => {
        const student = await requireAcademyDocument(transactionScope, 'students', studentId);
        const changes = unlinkGuardian(student, member.authUserId);
        transactionScope.transaction.update(db.doc(`students/${studentId}`), changes);
    });
};

/** A class always has an instructor, so an operator takes over until they assign another. */
const reassignClasses = async (scope, member) => {
    const successor = await findSuccessor(scope, member);
    if (!successor) {
        throw new Error(
            `academyId=${member.academyId} has no operator to succeed memberId=${member.id}`,
        );
    }
    await updateMatchingDocuments(
        queryAcademyDocuments(scope.db, 'classSessions', member.academyId).where(
            'instructorId',
            '==',
            member.authUserId,
        ),
        { instructorId: successor.authUserId, instructorName: successor.name },
    );
};

/** A driver and the recipient of a staff invite are typed names, with no user id. */
const eraseTypedStaffName = async ({ db, academyId }, name) => {
    await updateMatchingDocuments(
        queryAcademyDocuments(db, 'shuttleRuns', academyId).where('driverName', '==', name),
        { driverName: '' },
    );
    await deleteMatchingDocuments(
        queryAcademyDocuments(db, 'invites', academyId)
            .where('role', 'in', STAFF_ROLES)
            .where('recipientName', '==', name),
    );
};

/** The member is deleted last, so that an interrupted erasure can be repeated. */
export const eraseMember = async (context, member, { includesChildren }) => {
    const scope = { ...context, academyId: member.academyId };
    if (isStaff(member)) {
        await reassignClasses(scope, member);
        await eraseTypedStaffName(scope, member.name);
    }
    for (const child of await readChildren(scope, member.authUserId)) {
        const hasOtherGuardian = child.guardianIds.length > 1;
        if (includesChildren && !hasOtherGuardian) {
            await eraseStudent(scope, child.id);
        } else {
            await detachFromChild(scope, member, child.id);
        }
    }

    await commitAuditLog(scope, 'eraseMember', { memberId: member.id });
    await scope.db.doc(`members/${member.id}`).delete();
};
