import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getServerTime } from '../api/clock';
import { createBatchSender } from '../queue/createBatchSender';
import { createQueueStore } from '../queue/createQueueStore';
import { measureClockOffset } from '../queue/measureClockOffset';
import { startReplay } from '../queue/startReplay';
import { enforceTimeout } from '../utils/enforceTimeout';
import { useIsOnline, useRuntime } from './useRuntime';

/** Measures the clock offset on each reconnection and resume. A failure keeps the last offset. */
const useClockCorrection = () => {
    const { firebase, deviceClock, preferencesStore, statusStore } = useRuntime();
    const isOnline = useIsOnline();
    const resumeCount = useStore(statusStore, (status) => status.resumeCount);

    useEffect(() => {
        if (isOnline) {
            measureClockOffset(deviceClock, () => enforceTimeout(getServerTime(firebase))).then(
                (clockOffsetMs) => preferencesStore.setState({ clockOffsetMs }),
                () => {},
            );
        }
    }, [deviceClock, firebase, isOnline, preferencesStore, resumeCount]);
};

/** Returns the queue of `authUserId`, which replays for as long as the caller is mounted. */
export const useRunningMarkQueue = (authUserId) => {
    const { firebase, storage, clock, statusStore } = useRuntime();
    const [queue] = useState(() => createQueueStore({ storage, clock, authUserId }));
    useClockCorrection();

    useEffect(
        () =>
            startReplay({ queue, statusStore, sendBatch: createBatchSender(firebase, authUserId) }),
        [authUserId, firebase, queue, statusStore],
    );
    return queue;
};
