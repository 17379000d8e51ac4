export { deleteClassSession } from './deleteClassSession.js';
export { saveClassSessions } from './saveClassSessions.js';
