import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { HOST, PORTS } from '../environment.js';

/** Points the `{ auth, db, functions }` of `firebase` at the emulators on `host`, and returns it. */
export const connectToEmulators = (firebase, host = HOST) => {
    connectAuthEmulator(firebase.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(firebase.db, host, PORTS.firestore);
    connectFunctionsEmulator(firebase.functions, host, PORTS.functions);
    return firebase;
};
