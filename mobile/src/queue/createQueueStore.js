import { toInstant } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import unionBy from 'lodash/unionBy';
import { createStore } from 'zustand';

const MAX_APPLIED_ENTRY_COUNT = 300;

export const isPending = (entry) => entry.failure === null;

/**
 * Holds one user's marks in tap order, and keeps them in `storage`.
 *
 * An entry is `{ id, type, academyId, tappedAt, payload, studentName, failure }`. It is pending
 * until the server refuses it, which sets `failure`, or accepts it. An applied entry moves to
 * `appliedEntries`, so that screens keep showing it until their listener has caught up.
 */
export const createQueueStore = ({ storage, clock, authUserId }) => {
    const storageKey = `markQueue/${authUserId}`;
    const store = createStore(() => ({
        entries: [],
        appliedEntries: [],
        isDelayed: false,
        hasStorageFailure: false,
    }));
    let isLoaded = false;
    let lastTapMs = 0;
    let lastSync = Promise.resolve();

    const loadEntries = async () => {
        const storedEntries = JSON.parse(await storage.getItem(storageKey)) ?? [];
        lastTapMs = Math.max(
            lastTapMs,
            ...storedEntries.map(({ tappedAt }) => Date.parse(tappedAt)),
        );
        store.setState(({ entries }) => ({ entries: unionBy(storedEntries, entries, 'id') }));
        isLoaded = true;
    };

    /** Never writes before a successful read, which would replace the stored entries. */
    const writeEntries = async () => {
        try {
            if (!isLoaded) {
                await loadEntries();
            }
            await storage.setItem(storageKey, JSON.stringify(store.getState().entries));
            store.setState({ hasStorageFailure: false });
        } catch {
            store.setState({ hasStorageFailure: true });
        }
    };

    /** Loads the stored entries if that has not happened yet, then stores the current ones. */
    const syncStorage = () => {
        lastSync = lastSync.then(writeEntries);
        return lastSync;
    };

    /** Returns a tap time later than every earlier tap, and than the mark that it replaces. */
    const getTapInstant = (replacedInstant) => {
        const replacedMs = replacedInstant ? Date.parse(replacedInstant) : 0;
        lastTapMs = Math.max(clock.now(), lastTapMs + 1, replacedMs + 1);
        return toInstant(lastTapMs);
    };

    const addEntries = (newEntries) => {
        const pendingEntries = newEntries.map((entry) => ({
            ...entry,
            id: generateId(),
            failure: null,
        }));
        store.setState(({ entries }) => ({ entries: [...entries, ...pendingEntries] }));
        return syncStorage();
    };

    const dismissEntries = (entryIds) => {
        store.setState(({ entries }) => ({
            entries: entries.filter(({ id }) => !entryIds.includes(id)),
        }));
        return syncStorage();
    };

    const retryEntries = (entryIds) => {
        store.setState(({ entries }) => ({
            entries: entries.map((entry) =>
                entryIds.includes(entry.id) ? { ...entry, failure: null } : entry,
            ),
        }));
        return syncStorage();
    };

    /** Records the server's `results`, one for each entry of `batch`. */
    const settleEntries = (batch, results) => {
        const resultsById = new Map(batch.map(({ id }, index) => [id, results[index]]));
        const remainingEntries = store.getState().entries.flatMap((entry) => {
            const result = resultsById.get(entry.id);
            if (!result) {
                return [entry];
            }
            return result.status === 'rejected' ? [{ ...entry, failure: result }] : [];
        });
        const newlyApplied = batch
            .filter(({ id }) => resultsById.get(id).status === 'applied')
            .map((entry) => ({
                ...entry,
                payload: { ...entry.payload, ...resultsById.get(entry.id).storedFields },
            }));

        store.setState(({ appliedEntries }) => ({
            entries: remainingEntries,
            appliedEntries: [...appliedEntries, ...newlyApplied].slice(-MAX_APPLIED_ENTRY_COUNT),
        }));
        return syncStorage();
    };

    return {
        store,
        syncStorage,
        getTapInstant,
        addEntries,
        dismissEntries,
        retryEntries,
        settleEntries,
    };
};
