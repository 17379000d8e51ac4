export { recordAnnouncementRead } from './recordAnnouncementRead.js';
export { syncAbsenceReport } from './syncAbsenceReport.js';
export { syncAnnouncement } from './syncAnnouncement.js';
export { syncProgressNote } from './syncProgressNote.js';
