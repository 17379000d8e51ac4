import { setImmediate as flushPromises } from 'node:timers/promises';

import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifier } from '../../src/services/notifier';

// Only the native module is mocked, so Notifee's own validation runs.
jest.mock('@notifee/react-native', () => {
    require('react-native').NativeModules.NotifeeApiModule = {
        addListener: jest.fn(),
        removeListeners: jest.fn(),
        cancelDisplayedNotifications: jest.fn(),
        createChannel: jest.fn().mockResolvedValue(),
        displayNotification: jest.fn().mockResolvedValue(),
    };
    return jest.requireActual('@notifee/react-native');
});

const DATA = { target: { invoiceId: 'invoice-1' }, readAt: null, isUrgent: true };
const MESSAGE = {
    id: 'message-1',
    title: 'Tuition',
    body: 'Due today',
    data: DATA,
    channelName: 'Academy',
};

const listener = jest.fn();

beforeAll(() => {
    jest.spyOn(notifee, 'cancelDisplayedNotifications');
    jest.spyOn(notifee, 'createChannel');
    jest.spyOn(notifee, 'displayNotification');
    jest.spyOn(notifee, 'onBackgroundEvent');
    jest.spyOn(notifee, 'onForegroundEvent');
    jest.spyOn(notifee, 'requestPermission');
    jest.spyOn(notifee, 'getInitialNotification').mockResolvedValue(null);
    jest.spyOn(notifee, 'getNotificationSettings').mockResolvedValue({
        authorizationStatus: AuthorizationStatus.AUTHORIZED,
    });
});

beforeEach(() => jest.clearAllMocks());

/** Returns the notification that Notifee received. */
const displayMessage = async (notifier, overrides) => {
    await notifier.display({ ...MESSAGE, ...overrides });
    return notifee.displayNotification.mock.lastCall?.[0];
};

const emitEvent = (notification, { source = 'onForegroundEvent', type = EventType.PRESS } = {}) =>
    notifee[source].mock.lastCall[0]({ type, detail: { notification } });

describe.each([
    ['hasPermission', 'getNotificationSettings'],
    ['requestPermission', 'requestPermission'],
])('%s', (methodName, notifeeMethodName) => {
    test.each([
        ['AUTHORIZED', true],
        ['PROVISIONAL', true],
        ['DENIED', false],
        ['NOT_DETERMINED', false],
    ])('maps %s to %s', async (status, expected) => {
        notifee[notifeeMethodName].mockResolvedValueOnce({
            authorizationStatus: AuthorizationStatus[status],
        });

        expect(await createNotifier()[methodName]()).toBe(expected);
    });
});

describe('display', () => {
    test('posts to a channel named channelName', async () => {
        const { android } = await displayMessage(createNotifier(), { channelName: '학원 소식' });

        expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
            id: android.channelId,
            name: '학원 소식',
        });
    });

    test('encodes the text as HTML on Android only', async () => {
        const text = '<Art> &\nPiano';
        const expected = Platform.OS === 'android' ? '&lt;Art&gt; &amp;<br>Piano' : text;

        const notification = await displayMessage(createNotifier(), { title: text, body: text });

        expect(notification).toMatchObject({ title: expected, body: expected });
    });

    test('posts nothing without permission', async () => {
        notifee.getNotificationSettings.mockResolvedValueOnce({
            authorizationStatus: AuthorizationStatus.DENIED,
        });

        expect(await displayMessage(createNotifier())).toBeUndefined();
    });
});

describe('onPress', () => {
    let notifier;
    let notification;
    let unsubscribe;

    beforeEach(async () => {
        notifier = createNotifier();
        notification = await displayMessage(notifier);
        unsubscribe = notifier.onPress(listener);
    });

    const startFromNotification = async () => {
        notifee.getInitialNotification.mockResolvedValueOnce({ notification });
        const restartedNotifier = createNotifier();
        await flushPromises();
        restartedNotifier.onPress(listener);
    };

    test.each(['onForegroundEvent', 'onBackgroundEvent'])(
        'delivers data from %s',
        async (source) => {
            await emitEvent(notification, { source });

            expect(listener.mock.calls).toEqual([[DATA]]);
        },
    );

    test('holds a cold start press until a listener subscribes', async () => {
        await startFromNotification();

        expect(listener.mock.calls).toEqual([[DATA]]);
    });

    test('ignores the event that repeats a cold start press', async () => {
        await startFromNotification();
        await emitEvent(notification);

        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('delivers a second press after the same id is displayed again', async () => {
        await emitEvent(notification);
        await emitEvent(await displayMessage(notifier));

        expect(listener).toHaveBeenCalledTimes(2);
    });

    test('ignores a dismissal', async () => {
        await emitEvent(notification, { type: EventType.DISMISSED });

        expect(listener).not.toHaveBeenCalled();
    });

    test('delivers nothing after unsubscribe', async () => {
        unsubscribe();
        await emitEvent(notification);

        expect(listener).not.toHaveBeenCalled();
    });
});

test('clear cancels every displayed notification', async () => {
    await createNotifier().clear();

    expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});
