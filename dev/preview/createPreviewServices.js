import { systemClock } from '@madang/domain/dates';
import { createFirebase } from '@madang/mobile/src/api/firebase';
import { createInboxPushGateway } from '@madang/mobile/src/api/pushGateway';
import { browserLocalPersistence } from 'firebase/auth';

import { connectPageToEmulators } from '../emulators/connectPageToEmulators.js';
import { DEV_CLIENT_CONFIG } from '../environment.js';
import { displaySystemBanner } from './displaySystemBanner.js';
import PreviewTimePicker from './PreviewTimePicker.js';
import PreviewWebView from './PreviewWebView.js';

const DEFAULT_FONT_SIZE = 16;

const query = new URLSearchParams(location.search);

/** Each value of `?phone=` is a separate phone, with its own storage and sign-in. */
const phoneName = query.get('phone') ?? 'default';

const createStorage = () => {
    const prefix = `${phoneName}:`;
    return {
        getItem: async (key) => localStorage.getItem(prefix + key),
        setItem: async (key, value) => localStorage.setItem(prefix + key, value),
        removeItem: async (key) => localStorage.removeItem(prefix + key),
        getAllKeys: async () =>
            Object.keys(localStorage)
                .filter((key) => key.startsWith(prefix))
                .map((key) => key.slice(prefix.length)),
    };
};

const listenToWindow = (eventNames, listener) => {
    eventNames.forEach((name) => window.addEventListener(name, listener));
    return () => eventNames.forEach((name) => window.removeEventListener(name, listener));
};

const network = {
    onConnectionChange: (listener) => {
        listener(navigator.onLine);
        return listenToWindow(['online', 'offline'], () => listener(navigator.onLine));
    },
};

const device = {
    getLanguageTag: () => navigator.language,
    getFontScale: () =>
        parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
    shareText: async (text) => displaySystemBanner({ title: 'Share sheet', body: text }),
    openUrl: async (url) => window.open(url),
    openSettings: async () =>
        displaySystemBanner({ title: 'Phone settings', body: 'The preview has none.' }),
    /** `?link=` stands in for the URL that launched the app. */
    onOpenUrl: (listener) => {
        query.getAll('link').forEach((url) => listener(url));
        return () => query.delete('link');
    },
};

const createNotifier = (storage) => ({
    hasPermission: async () => (await storage.getItem('notificationPermission')) !== null,
    requestPermission: () => storage.setItem('notificationPermission', 'granted').then(() => true),
    display: async ({ title, body, data }) =>
        displaySystemBanner({
            title,
            body,
            onPress: () =>
                window.dispatchEvent(new CustomEvent('notificationpress', { detail: data })),
        }),
    onPress: (listener) => listenToWindow(['notificationpress'], ({ detail }) => listener(detail)),
    clear: async () =>
        document.querySelectorAll('.system-banner').forEach((banner) => banner.remove()),
});

const calendar = {
    requestPermission: async () => true,
    replaceCalendar: async ({ title, events }) => {
        displaySystemBanner({
            title: `Calendar: ${title}`,
            body: events.map((event) => event.title).join(', '),
        });
        return title;
    },
};

/** Returns the app's services, with browser stand-ins for the native ones. */
export const createPreviewServices = () => {
    const storage = createStorage();
    const firebase = connectPageToEmulators(
        createFirebase({
            options: DEV_CLIENT_CONFIG.firebase,
            persistence: browserLocalPersistence,
            appName: phoneName,
        }),
    );
    return {
        firebase,
        webServiceUrl: DEV_CLIENT_CONFIG.webServiceUrl,
        deviceClock: systemClock,
        pushGateway: createInboxPushGateway({ firebase, storage }),
        storage,
        network,
        device,
        notifier: createNotifier(storage),
        calendar,
        TimePicker: PreviewTimePicker,
        WebView: PreviewWebView,
    };
};
