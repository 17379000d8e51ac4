import { getCurrentInstant } from '@madang/domain/dates';
import { redeemInviteSchema } from '@madang/domain/invites/schemas';
import { getInviteRefusal } from '@madang/domain/invites/validity';
import { createMember } from '@madang/domain/members/member';
import { getHigherRole, getMemberId } from '@madang/domain/members/roles';
import { linkGuardian } from '@madang/domain/students/guardians';
import { HttpsError } from 'firebase-functions/https';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable, SIGNED_IN } from '../core/defineCallable.js';
import { findAcademyDocuments, requireAcademyDocument } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { findInviteByCode } from './invites.js';
import { notifyGuardianJoined } from './notifyGuardianJoined.js';

const requireInviteByCode = async (db, inviteCode) => {
    const invite = await findInviteByCode(db, inviteCode);
    if (!invite) {
        throw new HttpsError('not-found', 'No invite has the given inviteCode', {
            errorCode: 'unknownInviteCode',
        });
    }
    return invite;
};

const assertRedeemable = (invite, students, instant) => {
    const hasNoStudentLeft = invite.role === 'parent' && students.length === 0;
    const errorCode = hasNoStudentLeft ? 'inviteRevoked' : getInviteRefusal(invite, instant);
    if (errorCode) {
        throw new HttpsError(
            'failed-precondition',
            `inviteId=${invite.id} has status=${invite.status}, expiresAt=${invite.expiresAt}, studentCount=${students.length}`,
            { errorCode },
        );
    }
};

/** An existing member keeps their profile, and an invite never lowers their role. */
const resolveMember = async (scope, role, profile) => {
    const { db, clock, caller, transaction, academyId } = scope;
    const { authUserId } = caller;
    const snapshot = await transaction.get(db.doc(`members/${getMemberId(academyId, authUserId)}`));
    if (snapshot.exists) {
        return { ...snapshot.data(), role: getHigherRole(snapshot.get('role'), role) };
    }
    const createdAt = getCurrentInstant(clock);
    return createMember({ academyId, authUserId, role, createdAt, ...profile });
};

const applyInvite = async (scope, inviteId, profile) => {
    const { db, clock, caller, transaction } = scope;
    const invite = await requireAcademyDocument(scope, 'invites', inviteId);
    const isRetry = invite.redeemedBy === caller.authUserId;
    if (isRetry) {
        return;
    }
    const studentsById = await findAcademyDocuments(scope, 'students', invite.studentIds);
    const students = [...studentsById.values()];
    assertRedeemable(invite, students, getCurrentInstant(clock));
    const member = await resolveMember(scope, invite.role, profile);

    const guardian = { guardianId: member.authUserId, name: member.name, phone: member.phone };
    for (const student of students) {
        transaction.update(db.doc(`students/${student.id}`), linkGuardian(student, guardian));
    }
    transaction.set(db.doc(`members/${member.id}`), member);
    transaction.update(db.doc(`invites/${inviteId}`), {
        status: 'redeemed',
        redeemedBy: member.authUserId,
    });
    writeAuditLog(scope, 'redeemInvite', {
        inviteId,
        role: member.role,
        studentIds: invite.studentIds,
    });
};

export const redeemInvite = defineCallable({
    access: SIGNED_IN,
    schema: redeemInviteSchema,
    rateLimit: { name: 'inviteRedemption', maxCallCount: 300 },
    handle: async ({ inviteCode, ...profile }, context) => {
        const invite = await requireInviteByCode(context.db, inviteCode);
        const { id, academyId } = invite;
        await runAcademyTransaction(context, academyId, (scope) => applyInvite(scope, id, profile));
        if (invite.role === 'parent') {
            await notifyGuardianJoined(context, invite);
        }
        return { academyId };
    },
});
