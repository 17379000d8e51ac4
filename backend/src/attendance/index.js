export { generateAttendanceRows } from './generateAttendanceRows.js';
export { saveAttendanceMarks } from './saveAttendanceMarks.js';
