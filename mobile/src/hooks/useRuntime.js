import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

/** Returns the services and stores of `createRuntime`. */
export const useRuntime = () => useContext(RuntimeContext);

export const useIsOnline = () => useStore(useRuntime().statusStore, ({ isOnline }) => isOnline);

export const useSession = (selector) => useStore(useRuntime().sessionStore, selector);

export const usePreferences = (selector) => useStore(useRuntime().preferencesStore, selector);

/** Returns `{ authUserId, email }`, or null when nobody is signed in. */
export const useAccount = () => useSession(({ user }) => user);
