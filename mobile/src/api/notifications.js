import { doc, getDocsFromServer, updateDoc } from 'firebase/firestore';

import {
    buildFirestoreQuery,
    describeAcademyQuery,
    describeDocument,
    describeQuery,
} from './queries';

export const MAX_UNREAD_COUNT = 10;

const NEWEST_FIRST = ['createdAt', 'desc'];
const NEWS_COUNT = 3;

export const queryInbox = (authUserId, maxCount) =>
    describeQuery('notifications', {
        filters: [['recipientId', '==', authUserId]],
        order: NEWEST_FIRST,
        maxCount,
    });

export const queryUnreadNotifications = (authUserId) =>
    describeQuery('notifications', {
        filters: [
            ['recipientId', '==', authUserId],
            ['readAt', '==', null],
        ],
        maxCount: MAX_UNREAD_COUNT,
    });

export const queryLatestNews = ({ academyId, authUserId }) =>
    describeAcademyQuery('notifications', academyId, {
        filters: [
            ['recipientId', '==', authUserId],
            ['type', 'in', ['announcement', 'progressNote']],
        ],
        order: NEWEST_FIRST,
        maxCount: NEWS_COUNT,
        cacheName: 'latestNews',
    });

export const queryNotification = (notificationId) =>
    describeDocument('notifications', notificationId);

export const markNotificationsRead = ({ db }, { notificationIds, readAt }) =>
    Promise.all(notificationIds.map((id) => updateDoc(doc(db, 'notifications', id), { readAt })));

export const markAllNotificationsRead = async (firebase, { memberships, readAt }) => {
    for (const { academyId, authUserId } of memberships) {
        const filters = [
            ['recipientId', '==', authUserId],
            ['academyId', '==', academyId],
            ['readAt', '==', null],
        ];
        const { docs } = await getDocsFromServer(
            buildFirestoreQuery(firebase.db, 'notifications', { filters }),
        );
        await markNotificationsRead(firebase, {
            notificationIds: docs.map(({ id }) => id),
            readAt,
        });
    }
};
