import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';

import { MAX_INVITE_STUDENT_COUNT } from '../invites/schemas.js';
import { isInviteOpen } from '../invites/validity.js';
import { toMatchKey } from './labels.js';

/** Children are siblings only if their guardian's name and phone both match. */
export const getFamilyKey = (name, phone) => `${phone} ${toMatchKey(name)}`;

const getStudentFamilyKey = ({ id, contacts: [contact] }) =>
    contact ? getFamilyKey(contact.name, contact.phone) : id;

const getIdSetKey = (ids) => sortBy(ids).join(' ');

/**
 * Returns `{ contact, students, invite }` for each family of active students who have no guardian
 * in the app. `invite` is the newest invite for exactly those students that is open at `instant`.
 */
export const listUnjoinedFamilies = ({ students, invites }, instant) => {
    const openInvites = invites.filter((invite) => isInviteOpen(invite, instant));
    const invitesByKey = keyBy(sortBy(openInvites, 'createdAt'), ({ studentIds }) =>
        getIdSetKey(studentIds),
    );
    const unjoinedStudents = students.filter(
        ({ status, guardianIds }) => status === 'active' && guardianIds.length === 0,
    );

    return Object.values(groupBy(sortBy(unjoinedStudents, 'name', 'id'), getStudentFamilyKey))
        .flatMap((siblings) => chunk(siblings, MAX_INVITE_STUDENT_COUNT))
        .map((siblings) => ({
            contact: siblings[0].contacts[0] ?? null,
            students: siblings,
            invite: invitesByKey[getIdSetKey(map(siblings, 'id'))] ?? null,
        }));
};
