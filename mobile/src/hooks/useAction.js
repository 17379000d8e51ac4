import { toFailure } from '@madang/domain/failures';
import { useRef, useState } from 'react';

import { enforceTimeout } from '../utils/enforceTimeout';
import { useIsOnline, useRuntime } from './useRuntime';

const IDLE_STATE = { isBusy: false, failure: null };

/**
 * Wraps the api function `perform(firebase, input)` for a button. `run(input)` ignores a call while
 * one is in progress, sets `failure` after an error or 10 seconds, and otherwise calls
 * `onSuccess(result, input)`. `ActionBar` displays the returned state.
 */
export const useAction = (perform, { onSuccess, timeoutMs, needsConnection = true } = {}) => {
    const { firebase } = useRuntime();
    const isOnline = useIsOnline();
    const [state, setState] = useState(IDLE_STATE);
    const phase = useRef('idle');

    const run = async (input) => {
        if (phase.current === 'running') {
            return;
        }
        phase.current = 'running';
        setState({ isBusy: true, failure: null });

        let result;
        try {
            result = await enforceTimeout(perform(firebase, input), timeoutMs);
        } catch (error) {
            phase.current = 'failed';
            setState({ isBusy: false, failure: toFailure(error) });
            return;
        }
        phase.current = 'succeeded';
        setState(IDLE_STATE);
        onSuccess?.(result, input);
    };

    return {
        ...state,
        run,
        isUnavailable: needsConnection && !isOnline,
        hasSucceeded: () => phase.current === 'succeeded',
    };
};
