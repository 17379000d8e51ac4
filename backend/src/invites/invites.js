import { DAY_MS, getCurrentInstant, toInstant } from '@madang/domain/dates';
import { INVITE_CODE_LENGTH } from '@madang/domain/fields';
import { generateId } from '@madang/domain/ids';
import { INVITE_VALIDITY_DAYS } from '@madang/domain/invites/validity';

import { generateCode } from '../core/codes.js';
import { readAcademyCollection, readDocuments } from '../core/documents.js';

/** Returns a new invite document from the caller. */
export const buildInvite = (
    { clock, caller, academyId },
    { id = generateId(), role, studentIds, recipientName },
) => ({
    id,
    academyId,
    inviteCode: generateCode(INVITE_CODE_LENGTH),
    role,
    studentIds,
    recipientName,
    status: 'open',
    createdBy: caller.authUserId,
    createdAt: getCurrentInstant(clock),
    expiresAt: toInstant(clock.now() + INVITE_VALIDITY_DAYS * DAY_MS),
    redeemedBy: null,
});

export const findInviteByCode = async (db, inviteCode) => {
    const query = db.collection('invites').where('inviteCode', '==', inviteCode).limit(1);
    const [invite] = await readDocuments(query);
    return invite;
};

/** Returns the academy's invites with the status `open`, expired ones included. */
export const readOpenInvites = (scope) =>
    readAcademyCollection(scope, 'invites', ['status', '==', 'open']);

export const writeInviteRevocations = ({ db, transaction }, invites) => {
    for (const invite of invites) {
        transaction.update(db.doc(`invites/${invite.id}`), { status: 'revoked' });
    }
};
