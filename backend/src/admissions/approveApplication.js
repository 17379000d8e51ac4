import { approveApplicationSchema } from '@madang/domain/admissions/schemas';
import { getCurrentInstant, getToday } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { createStudent } from '@madang/domain/students/student';

import { assertFreeSeats } from '../classes/seats.js';
import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocuments } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { buildInvite } from '../invites/invites.js';
import { requireDecidableApplication, saveApplicationChanges } from './applications.js';

const enrollApplicant = async (scope, input) => {
    const { db, clock, transaction, academyId } = scope;
    const { applicationId, classIds } = input;
    const today = getToday(clock);
    const application = await requireDecidableApplication(scope, input);
    const classSessions = await requireAcademyDocuments(scope, 'classSessions', classIds);
    await assertFreeSeats(scope, classSessions, today);

    const studentId = generateId();
    const student = createStudent({
        id: studentId,
        academyId,
        name: application.childName,
        birthDate: application.birthDate,
        gender: application.gender,
        contacts: [
            { name: application.parentName, phone: application.parentPhone, guardianId: null },
        ],
        classIds,
        startDate: today,
        createdAt: getCurrentInstant(clock),
    });
    const invite = buildInvite(scope, {
        role: 'parent',
        studentIds: [studentId],
        recipientName: application.parentName,
    });
    const { inviteCode } = invite;

    await saveApplicationChanges(
        scope,
        application,
        { status: 'approved', studentId },
        { inviteCode },
    );
    transaction.create(db.doc(`students/${studentId}`), student);
    transaction.create(db.doc(`invites/${invite.id}`), invite);
    writeAuditLog(scope, 'approveApplication', { applicationId, studentId, classIds });
    return { studentId, inviteCode };
};

export const approveApplication = defineCallable({
    access: OPERATOR_ROLES,
    schema: approveApplicationSchema,
    handle: (input, context) =>
        runAcademyTransaction(context, input.academyId, (scope) => enrollApplicant(scope, input)),
});
