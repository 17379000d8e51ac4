export const OPERATOR_ROLES = ['operator'];
export const STAFF_ROLES = ['operator', 'instructor'];

/** In descending order of privilege. */
export const MEMBER_ROLES = ['operator', 'instructor', 'parent'];

export const getMemberId = (academyId, authUserId) => `${academyId}_${authUserId}`;

export const isOperator = (member) => member.role === 'operator';

export const isStaff = (member) => STAFF_ROLES.includes(member.role);

export const getHigherRole = (firstRole, secondRole) =>
    MEMBER_ROLES.find((role) => role === firstRole || role === secondRole);
