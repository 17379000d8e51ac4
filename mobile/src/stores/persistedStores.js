import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Belongs to the phone, and survives sign-out. A null `language` follows the phone's. */
const INITIAL_PREFERENCES = {
    language: null,
    appearance: 'system',
    clockOffsetMs: 0,
    calendarIds: {},
};

/** Belongs to the signed-in user. Storing `user` lets the app open before Auth has answered. */
const INITIAL_SESSION = {
    user: null,
    academyId: null,
    view: 'staff',
    dismissedItemKeys: [],
    hasDismissedPermissionPrompt: false,
    lastRouteId: null,
    lastDriverName: '',
};

/** The applications submitted from this phone, and an invite whose redemption is unfinished. */
const INITIAL_APPLICANT = { trackedApplications: [], pendingJoin: null };

/** A failed write loses only a convenience: the state stays in memory, and is written again later. */
const toBestEffortStorage = (storage) => ({
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value).catch(() => {}),
    removeItem: (key) => storage.removeItem(key),
});

const loadStore = async (storage, name, initialState) => {
    const store = createStore(
        persist(() => initialState, {
            name,
            storage: createJSONStorage(() => toBestEffortStorage(storage)),
            skipHydration: true,
        }),
    );
    await store.persist.rehydrate();
    return store;
};

export const createPersistedStores = async (storage) => {
    const [preferencesStore, sessionStore, applicantStore] = await Promise.all([
        loadStore(storage, 'preferences', INITIAL_PREFERENCES),
        loadStore(storage, 'session', INITIAL_SESSION),
        loadStore(storage, 'applicant', INITIAL_APPLICANT),
    ]);
    return { preferencesStore, sessionStore, applicantStore };
};

export const resetSession = (sessionStore, user) =>
    sessionStore.setState({ ...INITIAL_SESSION, user });
