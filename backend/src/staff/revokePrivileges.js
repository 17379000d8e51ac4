import { listExposedInvites } from '@madang/domain/staff/invites';
import { HttpsError } from 'firebase-functions/https';

import { readOpenInvites, writeInviteRevocations } from '../invites/invites.js';
import { isLastOperator } from '../members/staff.js';

/**
 * Revokes the invites with which `member` could regain access after losing their role, or throws
 * if they are the last operator. It must be the transaction's last read.
 */
export const revokePrivileges = async (scope, member) => {
    if (await isLastOperator(scope, member)) {
        throw new HttpsError('failed-precondition', `memberId=${member.id} is the last operator`, {
            errorCode: 'lastOperator',
        });
    }
    writeInviteRevocations(scope, listExposedInvites(member, await readOpenInvites(scope)));
};
