import { Linking } from 'react-native';

import { openExternalApp } from '../../src/services/openExternalApp';

const INTENT_URL = 'intent://pay?id=1#Intent;scheme=card;package=com.example.card;end';

const listOpenedUrls = () => Linking.openURL.mock.calls.flat();

beforeEach(() => Linking.openURL.mockReset());

test.each([
    'card://pay?id=1',
    INTENT_URL,
    'intent:card://pay?id=1#Intent;package=com.example.card;end;',
])('opens the app for %s', async (url) => {
    await openExternalApp(url);

    expect(listOpenedUrls()).toEqual(['card://pay?id=1']);
});

test('opens the store page when the app of an intent is not installed', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

    await openExternalApp(INTENT_URL);

    expect(listOpenedUrls()).toEqual(['card://pay?id=1', 'market://details?id=com.example.card']);
});

test('resolves when neither the app nor a store is installed', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));

    await expect(openExternalApp(INTENT_URL)).resolves.toBeUndefined();
});

test.each(['file:///receipt.pdf', 'intent://media/1#Intent;scheme=content;end'])(
    'opens nothing for the local URL %s',
    async (url) => {
        await openExternalApp(url);

        expect(listOpenedUrls()).toEqual([]);
    },
);
