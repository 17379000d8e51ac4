import { MINUTE_MS } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';

import { watchUser } from './auth';
import { describeQuery } from './queries';

const TOKEN_KEY = 'pushToken';
const WATCHED_COUNT = 10;

/** After a gap in the connection, messages this much older than the newest raise no alert. */
const MAX_ALERT_LAG_MS = MINUTE_MS;

/** The first result holds what arrived while the app was closed, which stays in the inbox. */
const watchPushes = (firebase, authUserId, handleMessage) => {
    let knownIds = null;
    const onData = (notifications) => {
        const newMessages = knownIds ? notifications.filter(({ id }) => !knownIds.has(id)) : [];
        knownIds = new Set([...(knownIds ?? []), ...notifications.map(({ id }) => id)]);
        const newestMs = Date.parse(notifications[0]?.pushedAt);
        newMessages
            .filter(
                ({ pushedAt, readAt }) =>
                    readAt === null && newestMs - Date.parse(pushedAt) <= MAX_ALERT_LAG_MS,
            )
            .reverse()
            .forEach((notification) => handleMessage(notification));
    };

    const pushedNotifications = describeQuery('notifications', {
        filters: [
            ['recipientId', '==', authUserId],
            ['pushedAt', '!=', null],
        ],
        order: ['pushedAt', 'desc'],
        maxCount: WATCHED_COUNT,
    });
    // The listener fails only when the user signs out, which also replaces it.
    return pushedNotifications.subscribe(firebase, { onData, onError: () => {} });
};

/** The built-in `PushGateway`. It delivers the notifications that the server stamps `pushedAt`. */
export const createInboxPushGateway = ({ firebase, storage }) => ({
    /** Returns the token that identifies this installation. */
    register: async () => {
        const token = (await storage.getItem(TOKEN_KEY)) ?? generateId();
        await storage.setItem(TOKEN_KEY, token);
        return token;
    },

    /** Calls `handleMessage` with each new notification. Returns the unsubscribe function. */
    onMessage: (handleMessage) => {
        let stopWatchingPushes = null;
        const stopWatchingUser = watchUser(firebase, (user) => {
            stopWatchingPushes?.();
            stopWatchingPushes = user && watchPushes(firebase, user.authUserId, handleMessage);
        });
        return () => {
            stopWatchingUser();
            stopWatchingPushes?.();
        };
    },
});
