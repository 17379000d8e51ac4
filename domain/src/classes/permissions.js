import { isOperator } from '../members/roles.js';

/** An operator manages every class, and an instructor their own. */
export const canManageClass = (member, classSession) =>
    isOperator(member) || classSession.instructorId === member.authUserId;
