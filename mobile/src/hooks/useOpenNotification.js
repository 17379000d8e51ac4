import { getCurrentInstant } from '@madang/domain/dates';

import { markNotificationsRead } from '../api/notifications';
import { getNotificationRoute } from '../utils/routes';
import { useRuntime } from './useRuntime';

/** Returns the function that marks a notification read and opens its record, in its academy. */
export const useOpenNotification = () => {
    const { firebase, clock, sessionStore, interfaceStore } = useRuntime();

    return (notification) => {
        const { id, academyId, recipientId, readAt } = notification;
        // A decision that is shown to an applicant has no recipient and no inbox entry.
        if (recipientId && recipientId !== sessionStore.getState().user?.authUserId) {
            return;
        }
        if (recipientId && !readAt) {
            // If this write fails, the entry only stays unread.
            markNotificationsRead(firebase, {
                notificationIds: [id],
                readAt: getCurrentInstant(clock),
            }).catch(() => {});
        }

        const { view, ...requestedRoute } = getNotificationRoute(notification);
        if (view) {
            sessionStore.setState({ academyId, view });
        }
        interfaceStore.setState({ requestedRoute });
    };
};
