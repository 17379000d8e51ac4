import { FUNCTIONS_REGION } from '@madang/domain/config';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';

/** Returns the `firebase` service, which every api function takes as its first argument. */
export const createFirebase = ({ options, persistence, appName }) => {
    const app = initializeApp(options, appName);
    return {
        auth: initializeAuth(app, { persistence }),
        db: getFirestore(app),
        functions: getFunctions(app, FUNCTIONS_REGION),
    };
};

/**
 * Skips the SDK's reconnection backoff, which can last many seconds. Both calls enter the SDK's
 * queue together, because two `enableNetwork` calls in a row fail an assertion that stops Firestore.
 */
export const reconnect = ({ db }) => Promise.all([disableNetwork(db), enableNetwork(db)]);

/** Returns the api function `(firebase, input)` that invokes the callable `name`. */
export const bindCallable =
    (name) =>
    async ({ functions }, input = {}) =>
        (await httpsCallable(functions, name)(input)).data;
