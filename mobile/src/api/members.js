import { STAFF_ROLES } from '@madang/domain/members/roles';
import { doc, writeBatch } from 'firebase/firestore';

import { describeAcademyQuery, describeQuery } from './queries';

/** An empty result is not cached: only the server may say that a user has no academy. */
export const queryMemberships = (authUserId) =>
    describeQuery('members', {
        filters: [['authUserId', '==', authUserId]],
        cacheName: 'memberships',
        isCacheable: (memberships) => memberships.length > 0,
    });

export const queryStaff = (academyId) =>
    describeAcademyQuery('members', academyId, { filters: [['role', 'in', STAFF_ROLES]] });

export const queryMembersAwaitingDeletion = (academyId) =>
    describeAcademyQuery('members', academyId, {
        filters: [['deletionRequestedAt', '!=', null]],
        cacheName: 'membersAwaitingDeletion',
    });

/** Applies `changes` to each of the user's own `memberships`. */
export const updateMemberships = ({ db }, { memberships, changes }) => {
    const batch = writeBatch(db);
    memberships.forEach(({ id }) => batch.update(doc(db, 'members', id), changes));
    return batch.commit();
};
