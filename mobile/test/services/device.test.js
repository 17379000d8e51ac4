import { setImmediate as flushPromises } from 'node:timers/promises';

import { Linking, PixelRatio, Share } from 'react-native';

import { createDevice } from '../../src/services/device';

const APPLY_URL = 'madang://apply/AB12CD';
const INVITE_URL = 'madang://invite/ABCDE23456';

const listener = jest.fn();
const removeSubscription = jest.fn();
let device;

beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    Linking.addEventListener.mockReturnValue({ remove: removeSubscription });
    Linking.getInitialURL.mockResolvedValue(APPLY_URL);
    device = createDevice();
});

const subscribeOnce = async () => {
    const unsubscribe = device.onOpenUrl(listener);
    await flushPromises();
    unsubscribe();
};

test('getLanguageTag returns the default locale', () => {
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValueOnce({
        locale: 'ko-KR',
    });

    expect(device.getLanguageTag()).toBe('ko-KR');
});

test('getFontScale returns the system’s font scale', () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(1.5);

    expect(device.getFontScale()).toBe(1.5);
});

test('shareText passes the text as the message', async () => {
    await device.shareText('AB12CD');

    expect(Share.share).toHaveBeenCalledWith({ message: 'AB12CD' });
});

test.each([
    ['shareText', Share, 'share'],
    ['openUrl', Linking, 'openURL'],
    ['openSettings', Linking, 'openSettings'],
])('%s logs a failure and resolves', async (methodName, nativeApi, nativeMethodName) => {
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    nativeApi[nativeMethodName].mockRejectedValueOnce(new Error('No activity found'));

    await device[methodName]('tel:01012345678');

    expect(warn).toHaveBeenCalledWith('No activity found');
});

describe('onOpenUrl', () => {
    test('delivers a URL that opens while the app is running', () => {
        device.onOpenUrl(listener);
        const [, emitUrl] = Linking.addEventListener.mock.lastCall;

        emitUrl({ url: INVITE_URL });

        expect(listener).toHaveBeenCalledWith(INVITE_URL);
    });

    test('delivers the launch URL once across subscriptions', async () => {
        await subscribeOnce();
        await subscribeOnce();

        expect(listener.mock.calls).toEqual([[APPLY_URL]]);
    });

    test('delivers the launch URL of a later activity', async () => {
        await subscribeOnce();
        Linking.getInitialURL.mockResolvedValue(INVITE_URL);
        await subscribeOnce();

        expect(listener).toHaveBeenLastCalledWith(INVITE_URL);
    });

    test('keeps the launch URL when a subscription ends before it resolves', async () => {
        device.onOpenUrl(jest.fn())();
        await subscribeOnce();

        expect(listener).toHaveBeenCalledWith(APPLY_URL);
    });

    test('removes the Linking subscription on unsubscribe', async () => {
        await subscribeOnce();

        expect(removeSubscription).toHaveBeenCalled();
    });
});
