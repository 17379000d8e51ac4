import { approveApplicationSchema } from '@madang/domain/admissions/schemas';
import { getCurrentInstant, getToday } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { createStudent } from '@madang/domain/students/student';

import { assertFreeSeats } from '../classes/seats.js';
import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocuments } from '../core/documents.js';
import { runQueuedTransaction } from '../core/transactions.js';
import { buildInvite } from '../invites/invites.js';
import { assertStopsExist } from '../shuttle/stops.js';
import { requireDecidableApplication, saveApplicationChanges } from './applications.js';
import { notifyDecision } from './notifyDecision.js';

const enrollApplicant = async (scope, input) => {
    const { db, clock, transaction, academyId } = scope;
    const { applicationId, classIds, shuttleStopId } = input;
    const studentId = generateId();
    const today = getToday(clock);
    const application = await requireDecidableApplication(scope, input);
    const classSessions = await requireAcademyDocuments(scope, 'classSessions', classIds);
    await assertFreeSeats(scope, classSessions, { studentId, date: today });
    await assertStopsExist(scope, [shuttleStopId]);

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
        shuttleStopId,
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
    handle: async (input, context) => {
        const result = await runQueuedTransaction(context, input.academyId, (scope) =>
            enrollApplicant(scope, input),
        );
        await notifyDecision(context, input);
        return result;
    },
});
