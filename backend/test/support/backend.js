/**
 * Runs the functions in this process against the emulators. Each test file has its own project,
 * so jobs see only its data, and the Functions emulator fires no trigger for it.
 */
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';

import { createAdminApp } from '@madang/dev/emulators/admin';
import { createManualClock } from '@madang/domain/test/clock';
import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../src/createFunctions.js';
import { createFakePushSender } from './createFakePushSender.js';

export const projectId = `demo-${randomUUID().slice(0, 8)}`;

const app = createAdminApp(projectId);

export const db = getFirestore(app);
export const auth = getAuth(app);

after(() => deleteApp(app));

/** Returns the functions with their services. The clock starts on `TUESDAY` at 15:00 in Korea. */
export const createTestBackend = (serviceOverrides) => {
    const services = {
        clock: createManualClock(),
        pushSender: createFakePushSender(),
        paymentProvider: null,
        ...serviceOverrides,
    };
    const functions = createFunctions({ app, ...services });

    /** Calls `name` as `user`: an object with `authUserId`, or null for a signed-out caller. */
    const callFunction = (user, name, data) =>
        functions[name].run({
            data,
            auth: user ? { uid: user.authUserId } : undefined,
            rawRequest: { headers: {} },
        });

    return { ...services, functions, callFunction };
};

export const readDocument = async (collection, id) =>
    (await db.collection(collection).doc(id).get()).data();
