import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline, useRuntime } from './useRuntime';

/** Keeps the identity of `queriesByName` for as long as the queries' keys are unchanged. */
const useStableQueries = (queriesByName) => {
    const [stableQueries, setStableQueries] = useState(queriesByName);
    const listKeys = (queries) =>
        mapValues(queries, (query) => [query].flat().map((item) => item?.key));
    if (isEqual(listKeys(stableQueries), listKeys(queriesByName))) {
        return stableQueries;
    }
    setStableQueries(queriesByName);
    return queriesByName;
};

const collectData = (queriesByName, getData) =>
    mapValues(queriesByName, (query) => {
        if (Array.isArray(query)) {
            return query.flatMap(getData).filter(Boolean);
        }
        return query ? getData(query) : null;
    });

/**
 * Subscribes to live data. Each value of `queriesByName` is a query from src/api, an array of
 * queries whose results are concatenated, or a falsy value, whose data is null.
 *
 * Returns `{ data, failure, retry }`. `data` has the same names, and is null until every query has
 * a result. `failure` is set after an error, after 10 seconds, or when offline without data.
 */
export const useSubscription = (unstableQueriesByName) => {
    const { subscriptions } = useRuntime();
    const isOnline = useIsOnline();
    const queriesByName = useStableQueries(unstableQueriesByName);
    const queries = useMemo(
        () => Object.values(queriesByName).flat().filter(Boolean),
        [queriesByName],
    );
    const results = useStore(
        subscriptions.store,
        useShallow((resultsByKey) => queries.map(({ key }) => resultsByKey[key])),
    );
    const retry = useCallback(
        () => queries.forEach(subscriptions.restartIfFailed),
        [queries, subscriptions],
    );

    useEffect(() => {
        const releaseFunctions = queries.map(subscriptions.retainQuery);
        return () => releaseFunctions.forEach((releaseQuery) => releaseQuery());
    }, [queries, subscriptions]);

    useEffect(() => {
        if (isOnline) {
            retry();
        }
    }, [isOnline, retry]);

    const data = useMemo(() => {
        const isComplete = results.every((result) => result && !result.failure);
        return isComplete
            ? collectData(queriesByName, (query) => results[queries.indexOf(query)].data)
            : null;
    }, [queries, queriesByName, results]);

    if (!data && !isOnline) {
        return { data, failure: { errorCode: 'offline' }, retry };
    }
    return { data, failure: results.find((result) => result?.failure)?.failure ?? null, retry };
};

/** Returns `subscription` with `derive(data)` merged into its data. `derive` must be stable. */
export const useDerivedData = (subscription, derive) => {
    const { data } = subscription;
    return {
        ...subscription,
        data: useMemo(() => data && { ...data, ...derive(data) }, [data, derive]),
    };
};

/** Returns one subscription that has the data of all `subscriptions`, once each has loaded. */
export const combineSubscriptions = (...subscriptions) => ({
    data: subscriptions.every(({ data }) => data)
        ? Object.assign({}, ...subscriptions.map(({ data }) => data))
        : null,
    failure: subscriptions.find(({ failure }) => failure)?.failure ?? null,
    retry: () => subscriptions.forEach(({ retry }) => retry()),
});

/** Returns `subscription` with its last data while a changed query, such as a longer page, loads. */
export const usePreviousData = (subscription) => {
    const { data, failure } = subscription;
    const lastData = useRef(null);
    useEffect(() => {
        lastData.current = data ?? lastData.current;
    }, [data]);
    return data || failure ? subscription : { ...subscription, data: lastData.current };
};
