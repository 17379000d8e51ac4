export { changeStaffRole } from './changeStaffRole.js';
export { removeStaffMember } from './removeStaffMember.js';
