import { initializeApp } from 'firebase-admin/app';

import { HOST, PORTS, PROJECT_ID } from '../environment.js';

/** Returns an Admin SDK app for the emulators, which the SDK selects by environment variables. */
export const createAdminApp = (projectId = PROJECT_ID) => {
    process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${PORTS.firestore}`;
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${PORTS.auth}`;
    process.env.METADATA_SERVER_DETECTION = 'none';
    return initializeApp({ projectId }, projectId);
};
