import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import { bindCallable } from './firebase';
import { describeAcademyQuery } from './queries';

export const queryAnnouncements = (academyId, maxCount) =>
    describeAcademyQuery('announcements', academyId, { order: ['createdAt', 'desc'], maxCount });

/** A query, because the server creates the receipt a moment after the announcement. */
export const queryAnnouncementReceipts = ({ academyId, id }) =>
    describeAcademyQuery('announcementReceipts', academyId, { filters: [['id', '==', id]] });

export const createAnnouncement = ({ db }, announcement) =>
    setDoc(doc(db, 'announcements', announcement.id), announcement);

export const deleteAnnouncement = ({ db }, { id }) => deleteDoc(doc(db, 'announcements', id));

export const recordAnnouncementRead = bindCallable('recordAnnouncementRead');
