import { overlayRideMarks } from '@madang/domain/shuttle/overlay';
import map from 'lodash/map';
import min from 'lodash/min';
import { useCallback } from 'react';

import { queryRideEventsFrom, queryRoutes, queryRunningRuns } from '../api/shuttle';
import { useQueuedPayloads } from './useMarkQueue';
import { useMembership } from './useMembership';
import { useDerivedData, useSubscription } from './useSubscription';
import { useToday } from './useTime';

/**
 * Subscribes staff to `routes`, `runningRuns`, and the `rideEvents` of today and of those runs,
 * with the queued riders and marks applied. All of it is available with no signal.
 */
export const useShuttleActivity = () => {
    const { academyId } = useMembership();
    const today = useToday();
    const addedRiders = useQueuedPayloads('rider', academyId);
    const marks = useQueuedPayloads('ride', academyId);

    const runQueries = { routes: queryRoutes(academyId), runningRuns: queryRunningRuns(academyId) };
    const runDates = map(useSubscription(runQueries).data?.runningRuns, 'date');
    const subscription = useSubscription({
        ...runQueries,
        rideEvents: queryRideEventsFrom(academyId, min([today, ...runDates])),
    });

    const applyQueue = useCallback(
        ({ rideEvents }) => ({ rideEvents: overlayRideMarks({ rideEvents, addedRiders, marks }) }),
        [addedRiders, marks],
    );
    return useDerivedData(subscription, applyQueue);
};
