export { countAnnouncementReaders } from './countAnnouncementReaders.js';
export { syncAbsenceReport } from './syncAbsenceReport.js';
export { syncAnnouncement } from './syncAnnouncement.js';
export { syncProgressNote } from './syncProgressNote.js';
