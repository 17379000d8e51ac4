import { useEffect, useEffectEvent } from 'react';

import { useIsOnline, useRuntime } from './useRuntime';

/**
 * Calls the api function `perform` when `input` changes and after each reconnection. A falsy
 * `input` skips it. A failure is not shown, so use it only for calls that a screen works without.
 */
export const useBackgroundCall = (perform, input) => {
    const { firebase } = useRuntime();
    const isOnline = useIsOnline();
    const inputKey = input && JSON.stringify(input);
    const sendRequest = useEffectEvent(() => perform(firebase, input).catch(() => {}));

    useEffect(() => {
        if (isOnline && inputKey) {
            sendRequest();
        }
    }, [isOnline, inputKey]);
};
