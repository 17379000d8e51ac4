import { bindCallable } from './firebase';
import { describeAcademyQuery } from './queries';

export const queryStudentInvites = ({ academyId, id }) =>
    describeAcademyQuery('invites', academyId, {
        filters: [
            ['studentIds', 'array-contains', id],
            ['status', '==', 'open'],
        ],
    });

export const createInvite = bindCallable('createInvite');
export const redeemInvite = bindCallable('redeemInvite');
export const revokeInvite = bindCallable('revokeInvite');
