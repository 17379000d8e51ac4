import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { COMPACT_FONT_SCALE } from '../theme';

export const RuntimeContext = createContext(null);

/** Returns the services and stores of `createRuntime`. */
export const useRuntime = () => useContext(RuntimeContext);

export const useIsOnline = () => useStore(useRuntime().statusStore, ({ isOnline }) => isOnline);

export const useHasLargeText = () =>
    useStore(useRuntime().statusStore, ({ fontScale }) => fontScale > COMPACT_FONT_SCALE);

export const useSession = (selector) => useStore(useRuntime().sessionStore, selector);

export const usePreferences = (selector) => useStore(useRuntime().preferencesStore, selector);

/** Returns `{ authUserId, email }`, or null when nobody is signed in. */
export const useAccount = () => useSession(({ user }) => user);
