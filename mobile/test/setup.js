import { Agent } from 'node:http';
import timers from 'node:timers';

import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';
import NodeHttpRequest from 'xhr2';

// The emulator closes a connection after some responses, which would fail a request that reuses it.
NodeHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

// Firestore's React Native build needs the XMLHttpRequest that the phone's runtime provides. It
// passes an empty body to a GET request, which xhr2 would warn about.
global.XMLHttpRequest = class extends NodeHttpRequest {
    send(body) {
        super.send(body || undefined);
    }
};

// Firestore closes its channel with a beacon. Without one, the emulator keeps running the listeners.
const sendBeacon = (url) => {
    const request = new NodeHttpRequest();
    request.open('POST', url);
    request.send();
    return true;
};
global.navigator = { ...global.navigator, sendBeacon };

// Firestore leaves a 45-second timer behind after terminate(), which would delay Jest's exit.
global.setTimeout = (...timerArguments) => timers.setTimeout(...timerArguments).unref();

// The preset reports version 1000.0.0, for which React Navigation calls a deprecated API.
Platform.constants.reactNativeVersion = ReactNativeVersion;

configure({ asyncUtilTimeout: 30_000 });

// The emulator can stall on a busy CI machine. A retried test logs its first failure.
jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });

// Server data arrives at any time, as on a phone, so updates cannot be confined to act().
beforeEach(() => {
    global.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
