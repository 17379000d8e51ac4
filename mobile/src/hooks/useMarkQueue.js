import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isPending } from '../queue/createQueueStore';

export const MarkQueueContext = createContext(null);

export const useMarkQueue = () => useContext(MarkQueueContext);

export const useQueueState = (selector) => useStore(useMarkQueue().store, useShallow(selector));

export const usePendingCount = () =>
    useQueueState(({ entries }) => entries.filter(isPending).length);

/** Returns the payloads of `type` that a screen lays over server data: applied, then pending. */
export const useQueuedPayloads = (type, academyId) =>
    useQueueState(({ appliedEntries, entries }) =>
        [...appliedEntries, ...entries.filter(isPending)]
            .filter((entry) => entry.type === type && entry.academyId === academyId)
            .map(({ payload }) => payload),
    );
