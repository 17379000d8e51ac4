import { resolveLanguage } from '@madang/domain/languages';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { watchUser } from './api/auth';
import { reconnect } from './api/firebase';
import { createAppTranslator } from './i18n';
import { createPersistedStores, resetSession } from './stores/persistedStores';
import { createQueryCache } from './stores/queryCache';
import { createSubscriptions } from './stores/subscriptions';

const TICK_INTERVAL_MS = 15_000;

const getLanguage = ({ device, preferencesStore }) =>
    preferencesStore.getState().language ?? resolveLanguage(device.getLanguageTag());

/** Returns `services` with the state of one running app. No module holds state of its own. */
export const createRuntime = async (services) => {
    const { firebase, storage, device, deviceClock } = services;
    const persistedStores = await createPersistedStores(storage);
    const { preferencesStore, sessionStore } = persistedStores;
    const clock = { now: () => deviceClock.now() + preferencesStore.getState().clockOffsetMs };
    const queryCache = createQueryCache(storage, () => sessionStore.getState().user?.authUserId);

    return {
        ...services,
        ...persistedStores,
        clock,
        queryCache,
        i18n: createAppTranslator(getLanguage({ device, preferencesStore })),
        subscriptions: createSubscriptions({ firebase, queryCache }),
        statusStore: createStore(() => ({
            isOnline: true,
            nowMs: clock.now(),
            resumeCount: 0,
            fontScale: device.getFontScale(),
        })),
        interfaceStore: createStore(() => ({ toast: null, sheetIds: [], requestedRoute: null })),
    };
};

/** Connects `runtime` to the device's events, and returns the function that disconnects it. */
export const startRuntime = (runtime) => {
    const { firebase, device, network, notifier, clock, i18n, queryCache } = runtime;
    const { preferencesStore, sessionStore, statusStore } = runtime;
    const updateTime = () => statusStore.setState({ nowMs: clock.now() });

    const handleUser = (user) => {
        const previousUser = sessionStore.getState().user;
        if (user?.authUserId === previousUser?.authUserId) {
            return;
        }
        resetSession(sessionStore, user);
        if (previousUser) {
            queryCache.clear();
            notifier.clear();
        }
    };
    const handleConnection = (isOnline) => {
        if (isOnline && !statusStore.getState().isOnline) {
            reconnect(firebase);
        }
        statusStore.setState({ isOnline });
    };
    const handleAppState = (appState) => {
        if (appState === 'active') {
            statusStore.setState(({ resumeCount }) => ({
                resumeCount: resumeCount + 1,
                fontScale: device.getFontScale(),
            }));
            handlePreferences();
        }
    };
    const handlePreferences = () => {
        updateTime();
        if (i18n.language !== getLanguage(runtime)) {
            i18n.changeLanguage(getLanguage(runtime));
        }
    };

    const ticker = setInterval(updateTime, TICK_INTERVAL_MS);
    const appStateListener = AppState.addEventListener('change', handleAppState);
    const stopFunctions = [
        watchUser(firebase, handleUser),
        network.onConnectionChange(handleConnection),
        preferencesStore.subscribe(handlePreferences),
        () => appStateListener.remove(),
        () => clearInterval(ticker),
    ];
    return () => stopFunctions.forEach((stop) => stop());
};
