import { isOperator } from '../members/roles.js';

/** Returns the `invites` whose code `member` may know. An operator can read all of them. */
export const listExposedInvites = (member, invites) =>
    invites.filter(({ createdBy }) => isOperator(member) || createdBy === member.authUserId);
