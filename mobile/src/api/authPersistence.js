import { getReactNativePersistence } from 'firebase/auth';

/** Keeps the session in `storage`. Only the SDK's React Native build has this export. */
export const createAuthPersistence = (storage) => getReactNativePersistence(storage);
