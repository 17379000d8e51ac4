export { createCancellation } from './createCancellation.js';
export { deleteCancellation } from './deleteCancellation.js';
export { deleteClassSession } from './deleteClassSession.js';
export { saveClassSessions } from './saveClassSessions.js';
