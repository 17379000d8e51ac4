/** Loads firestore.rules into this test file's project. Tests seed it through the Admin SDK. */
import { readFileSync } from 'node:fs';
import { after } from 'node:test';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import memoize from 'lodash/memoize.js';

import { projectId } from '../support/backend.js';

export const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');

// The SDK logs each denied write.
setLogLevel('silent');

const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });

after(() => environment.cleanup());

/** Returns the client SDK's Firestore of `user`: an object with `authUserId`, or null. */
export const getClient = memoize((user) =>
    user
        ? environment.authenticatedContext(user.authUserId).firestore()
        : environment.unauthenticatedContext().firestore(),
);

/** Returns whether the rules allow `request`. Any other failure is thrown. */
export const isAllowed = async (request) => {
    try {
        await request;
        return true;
    } catch (error) {
        if (error.code === 'permission-denied') {
            return false;
        }
        throw error;
    }
};
