import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues.js';

import { createTaskQueue } from './core/createTaskQueue.js';
import * as definitions from './definitions.js';

/**
 * Returns every Cloud Function by name. Each handler receives `db` and `auth` of the Admin SDK
 * `app`, and the `services` of the entry point: `clock`, `pushSender` and `paymentProvider`.
 */
export const createFunctions = ({ app, ...services }) => {
    const dependencies = {
        db: getFirestore(app),
        auth: getAuth(app),
        enqueueTask: createTaskQueue(),
        ...services,
    };
    return mapValues({ ...definitions }, (definition) => definition.createFunction(dependencies));
};
