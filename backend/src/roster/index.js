export { createFamilyInvites } from './createFamilyInvites.js';
export { importStudents } from './importStudents.js';
