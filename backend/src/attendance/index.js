export { bookMakeUp } from './bookMakeUp.js';
export { cancelMakeUp } from './cancelMakeUp.js';
export { generateAttendanceRows } from './generateAttendanceRows.js';
export { notifyAttendanceChanges } from './notifyAttendanceChanges.js';
export { saveAttendanceMarks } from './saveAttendanceMarks.js';
