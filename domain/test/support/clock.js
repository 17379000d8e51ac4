import { combineDateAndTime } from '../../src/dates.js';
import { TUESDAY } from './builders.js';

/** Returns a clock that moves only when told to. It starts on `TUESDAY` at 15:00 in Korea. */
export const createManualClock = (startInstant = combineDateAndTime(TUESDAY, '15:00')) => {
    let nowMs = Date.parse(startInstant);
    return {
        now: () => nowMs,
        advanceTime: (durationMs) => {
            nowMs += durationMs;
        },
    };
};
