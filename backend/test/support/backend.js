/**
 * Runs the functions in this process against the emulators. Each test file has its own project,
 * so jobs see only its data, and the Functions emulator fires no trigger for it.
 */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';

import { createAdminApp } from '@madang/dev/emulators/admin';
import { findMissingIndexes } from '@madang/dev/emulators/findMissingIndexes';
import { createManualClock } from '@madang/domain/test/clock';
import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '../../src/createFunctions.js';
import { createFakePushSender } from './createFakePushSender.js';
import { retryClosedTransactions } from './retryClosedTransactions.js';

export const projectId = `demo-${randomUUID().slice(0, 8)}`;

const app = createAdminApp(projectId);

export const db = getFirestore(app);
export const auth = getAuth(app);

retryClosedTransactions(db);

after(async () => {
    await deleteApp(app);
    const missingIndexes = await findMissingIndexes(projectId);
    assert.ok(
        missingIndexes.length === 0,
        `firestore.indexes.json lacks ${JSON.stringify(missingIndexes)}`,
    );
});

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
    const callFunction = (user, name, data, headers = {}) =>
        functions[name].run({
            data,
            auth: user ? { uid: user.authUserId } : undefined,
            rawRequest: { headers },
        });

    /** Delivers `change`, a document's `before` and `after` data, to the trigger `name`. */
    const deliverChange = (name, change) =>
        functions[name].run({
            data: { before: { data: () => change.before }, after: { data: () => change.after } },
        });

    return { ...services, functions, callFunction, deliverChange };
};

export const readDocument = async (collection, id) =>
    (await db.collection(collection).doc(id).get()).data();

/** Makes the bulk write at `callIndex`, counted from now, throw `error`. */
export const failBulkWrite = (testContext, callIndex, error = new Error('Interrupted')) => {
    const throwError = () => {
        throw error;
    };
    testContext.mock.method(db, 'batch').mock.mockImplementationOnce(throwError, callIndex);
};
