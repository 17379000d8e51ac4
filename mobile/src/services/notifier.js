import { LIGHT_PALETTE } from '@madang/domain/palettes';
import notifee, {
    AndroidImportance,
    AndroidStyle,
    AuthorizationStatus,
    EventType,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { Platform } from 'react-native';

const CHANNEL = { id: 'default', importance: AndroidImportance.HIGH, sound: 'default' };

const isAuthorized = ({ authorizationStatus }) =>
    authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const hasPermission = async () => isAuthorized(await notifee.getNotificationSettings());

/** Android parses a notification's text as HTML. */
const encodeText = (text) =>
    Platform.OS === 'android' ? escape(text).replaceAll('\n', '<br>') : text;

const buildNotification = ({ id, title, body, data }) => ({
    id,
    title: encodeText(title),
    body: encodeText(body),
    // Notifee rejects null and boolean values.
    data: { json: JSON.stringify(data) },
    ios: { sound: 'default' },
    android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: LIGHT_PALETTE.primary,
        pressAction: { id: 'default' },
        ...(body && { style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) } }),
    },
});

/** Registers Notifee's handlers, and holds each press until `onPress` has a listener. */
export const createNotifier = () => {
    const listeners = new Set();
    const pendingPresses = [];
    // A cold start can report one press twice: as an event and as the initial notification.
    const pressedIds = new Set();

    const deliverPresses = () => {
        if (listeners.size > 0) {
            pendingPresses
                .splice(0)
                .forEach((data) => listeners.forEach((listener) => listener(data)));
        }
    };
    const handlePress = (notification) => {
        if (notification?.data?.json && !pressedIds.has(notification.id)) {
            pressedIds.add(notification.id);
            pendingPresses.push(JSON.parse(notification.data.json));
            deliverPresses();
        }
    };
    const handleEvent = async ({ type, detail }) => {
        if (type === EventType.PRESS) {
            handlePress(detail.notification);
        }
    };

    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    notifee.getInitialNotification().then((detail) => handlePress(detail?.notification));

    return {
        hasPermission,
        requestPermission: async () => isAuthorized(await notifee.requestPermission()),
        clear: () => notifee.cancelDisplayedNotifications(),

        display: async ({ channelName, ...message }) => {
            if (await hasPermission()) {
                pressedIds.delete(message.id);
                await notifee.createChannel({ ...CHANNEL, name: channelName });
                await notifee.displayNotification(buildNotification(message));
            }
        },

        onPress: (listener) => {
            listeners.add(listener);
            deliverPresses();
            return () => {
                listeners.delete(listener);
            };
        },
    };
};
