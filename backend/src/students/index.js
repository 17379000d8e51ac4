export { deleteStudent } from './deleteStudent.js';
export { reenrollStudent } from './reenrollStudent.js';
export { removeGuardian } from './removeGuardian.js';
export { saveStudent } from './saveStudent.js';
export { withdrawStudent } from './withdrawStudent.js';
