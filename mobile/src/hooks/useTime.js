import { toInstant, toKoreaDate, toKoreaTime } from '@madang/domain/dates';
import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** Returns the corrected time in epoch milliseconds, updated a few times a minute. */
export const useNow = () => useStore(useRuntime().statusStore, ({ nowMs }) => nowMs);

/** Returns the date in Korea. It changes at midnight, and on a return from the background. */
export const useToday = () =>
    useStore(useRuntime().statusStore, ({ nowMs }) => toKoreaDate(toInstant(nowMs)));

/** Returns the `HH:mm` time in Korea. */
export const useCurrentTime = () =>
    useStore(useRuntime().statusStore, ({ nowMs }) => toKoreaTime(toInstant(nowMs)));

/** Returns the whole seconds left until `deadlineMs`, and renders again as they count down. */
export const useCountdown = (deadlineMs) => {
    const { clock } = useRuntime();
    const [, renderAgain] = useReducer((renderCount) => renderCount + 1, 0);
    const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - clock.now()) / 1000));
    const isRunning = remainingSeconds > 0;

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        const timer = setInterval(renderAgain, 1000);
        return () => clearInterval(timer);
    }, [isRunning]);

    return remainingSeconds;
};
