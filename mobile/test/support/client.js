import { connectToEmulators } from '@madang/dev/emulators/client';
import { DEV_CLIENT_CONFIG } from '@madang/dev/environment';
import { systemClock } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { createStore } from 'zustand';

import { signIn } from '../../src/api/auth';
import { createFirebase, reconnect } from '../../src/api/firebase';
import { createBatchSender } from '../../src/queue/createBatchSender';
import { createQueueStore } from '../../src/queue/createQueueStore';
import { startReplay } from '../../src/queue/startReplay';
import { createFakeStorage } from './fakeServices';

const stopFunctions = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map((stopClient) => stopClient())));

/** Starts the app's data layer as `user`, with its mark queue and no screens. */
export const startClient = async (user) => {
    const { authUserId } = user;
    const firebase = connectToEmulators(
        createFirebase({
            options: DEV_CLIENT_CONFIG.firebase,
            persistence: inMemoryPersistence,
            appName: generateId(),
        }),
    );
    await signIn(firebase, user);
    const statusStore = createStore(() => ({ isOnline: true }));
    const queue = createQueueStore({
        storage: createFakeStorage(),
        clock: systemClock,
        authUserId,
    });
    const stopReplay = startReplay({
        queue,
        statusStore,
        sendBatch: createBatchSender(firebase, authUserId),
    });
    stopFunctions.push(stopReplay, () => deleteApp(firebase.auth.app));

    return {
        firebase,
        queue,
        setOnline: async (isOnline) => {
            await (isOnline ? reconnect(firebase) : disableNetwork(firebase.db));
            statusStore.setState({ isOnline });
        },
    };
};
