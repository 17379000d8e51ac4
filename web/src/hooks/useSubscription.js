import { REQUEST_TIMEOUT_MS } from '@madang/domain/config';
import { toFailure } from '@madang/domain/failures';
import { useCallback, useEffect, useReducer, useState } from 'react';

import { useApi } from './useApi.js';

/** Calls `watch(key, observer)` for each of `keys`, and reports the data by key once all answer. */
export const watchAll = (keys, observer, watch) => {
    const dataByKey = new Map();
    const reportIfComplete = () => {
        if (dataByKey.size === keys.length) {
            observer.next(Object.fromEntries(dataByKey));
        }
    };
    const unsubscribeFunctions = keys.map((key) =>
        watch(key, {
            error: observer.error,
            next: (data) => {
                dataByKey.set(key, data);
                reportIfComplete();
            },
        }),
    );
    reportIfComplete();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
};

/**
 * Returns `{ data, failure, retry }` of the memoized `subscribe(observer)`. `data` is undefined
 * until the first answer. An answer that arrives after the timeout replaces the failure.
 */
export const useSubscription = (subscribe) => {
    const [state, setState] = useState({});
    const [attemptCount, retry] = useReducer((count) => count + 1, 1);

    useEffect(() => {
        const timer = setTimeout(
            () => setState({ failure: { errorCode: 'timeout' } }),
            REQUEST_TIMEOUT_MS,
        );
        const setResult = (result) => {
            clearTimeout(timer);
            setState(result);
        };
        const unsubscribe = subscribe({
            next: (data) => setResult({ data }),
            error: (error) => setResult({ failure: toFailure(error) }),
        });
        return () => {
            unsubscribe();
            setResult({});
        };
    }, [subscribe, attemptCount]);

    return { ...state, retry };
};

export const useDocument = (collectionName, id) => {
    const api = useApi();
    return useSubscription(
        useCallback(
            (observer) => api.watchDocument(collectionName, id, observer),
            [api, collectionName, id],
        ),
    );
};

/** Like `useSubscription`, for a memoized `sendRequest()` that resolves once. */
export const useRequest = (sendRequest) => {
    const subscribe = useCallback(
        (observer) => {
            let isActive = true;
            sendRequest().then(
                (data) => isActive && observer.next(data),
                (error) => isActive && observer.error(error),
            );
            return () => {
                isActive = false;
            };
        },
        [sendRequest],
    );
    return useSubscription(subscribe);
};
