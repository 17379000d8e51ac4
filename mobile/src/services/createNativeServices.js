import { systemClock } from '@madang/domain/dates';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createAuthPersistence } from '../api/authPersistence';
import { createFirebase } from '../api/firebase';
import { createInboxPushGateway } from '../api/pushGateway';
import { calendar } from './calendar';
import CheckoutWebView from './CheckoutWebView';
import { createDevice } from './device';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import TimePicker from './TimePicker';

/** Returns the `services` of `App`. Call it once, as the entry point loads, and not in a render. */
export const createNativeServices = (config) => {
    const storage = createAsyncStorage('app');
    const firebase = createFirebase({
        options: config.firebase,
        persistence: createAuthPersistence(createAsyncStorage('auth')),
    });

    return {
        firebase,
        storage,
        calendar,
        webServiceUrl: config.webServiceUrl,
        deviceClock: systemClock,
        pushGateway: createInboxPushGateway({ firebase, storage }),
        network: createNetwork(),
        device: createDevice(),
        notifier: createNotifier(),
        TimePicker,
        WebView: CheckoutWebView,
    };
};
