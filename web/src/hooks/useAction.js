import { toFailure } from '@madang/domain/failures';
import { useRef, useState } from 'react';

/** Returns `{ run, isPending, isDone, failure }` for `action`. `run` does nothing while pending. */
export const useAction = (action) => {
    const [state, setState] = useState({});
    const isRunning = useRef(false);

    const run = async (input) => {
        if (isRunning.current) {
            return;
        }
        isRunning.current = true;
        setState({ isPending: true });
        try {
            await action(input);
            setState({ isDone: true });
        } catch (error) {
            setState({ failure: toFailure(error) });
        }
        isRunning.current = false;
    };

    return { ...state, run };
};
