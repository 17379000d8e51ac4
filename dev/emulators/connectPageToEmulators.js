import { terminate } from 'firebase/firestore';

import { connectToEmulators } from './client.js';

/** Also closes Firestore with the page: the emulator reruns abandoned listeners on every write. */
export const connectPageToEmulators = (firebase) => {
    globalThis.addEventListener('pagehide', () => terminate(firebase.db));
    return connectToEmulators(firebase);
};
