import { REQUEST_TIMEOUT_MS } from '@madang/domain/config';
import { toFailure } from '@madang/domain/failures';
import { createStore } from 'zustand';

/**
 * Shares one listener among all users of a query. `store` maps a query's key to `{ data }` or
 * `{ failure }`, and lacks the key while the query loads.
 */
export const createSubscriptions = ({ firebase, queryCache }) => {
    const store = createStore(() => ({}));
    const listeners = new Map();

    const removeResult = (key) =>
        store.setState(({ [key]: _removed, ...otherResults }) => otherResults, true);

    const startListener = ({ key, cacheName, isCacheable, subscribe }) => {
        let isAwaitingServer = true;
        const setResult = (result) => store.setState({ [key]: result });

        const timeout = setTimeout(() => {
            if (!store.getState()[key]) {
                setResult({ failure: { errorCode: 'timeout' } });
            }
        }, REQUEST_TIMEOUT_MS);

        if (cacheName) {
            queryCache
                .read(cacheName)
                .then((data) => data && isAwaitingServer && setResult({ data }));
        }

        const unsubscribe = subscribe(firebase, {
            onData: (data) => {
                isAwaitingServer = false;
                setResult({ data });
                if (cacheName) {
                    queryCache.write(cacheName, isCacheable(data) ? data : null);
                }
            },
            onError: (error) => {
                isAwaitingServer = false;
                setResult({ failure: toFailure(error) });
            },
        });

        return () => {
            isAwaitingServer = false;
            clearTimeout(timeout);
            unsubscribe();
        };
    };

    /** Starts or shares the listener of `query`, and returns the function that releases it. */
    const retainQuery = (query) => {
        const listener = listeners.get(query.key) ?? { userCount: 0, stop: startListener(query) };
        listener.userCount += 1;
        listeners.set(query.key, listener);

        const releaseQuery = () => {
            listener.userCount -= 1;
            if (listener.userCount === 0) {
                listener.stop();
                listeners.delete(query.key);
                removeResult(query.key);
            }
        };
        // Deferred, so that a query which the next render retains again is not read again.
        return () => setTimeout(releaseQuery, 0);
    };

    const restartIfFailed = (query) => {
        const listener = listeners.get(query.key);
        if (listener && store.getState()[query.key]?.failure) {
            listener.stop();
            removeResult(query.key);
            listener.stop = startListener(query);
        }
    };

    return { store, retainQuery, restartIfFailed };
};
