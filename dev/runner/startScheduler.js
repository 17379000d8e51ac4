import * as definitions from '@madang/backend/definitions';
import { EVERY_DAY, EVERY_MINUTE } from '@madang/backend/core/defineJob';
import { MINUTE_MS } from '@madang/domain/dates';

import { createDevFunctions } from '../emulators/createDevFunctions.js';

/** Shorter than in production, so that a developer sees a job's effect without waiting. */
const INTERVALS_MS = { [EVERY_MINUTE]: 10_000, [EVERY_DAY]: 10 * MINUTE_MS };

/** Runs the scheduled jobs, which the Functions emulator never fires. Returns the stop function. */
export const startScheduler = () => {
    const functions = createDevFunctions();
    const timers = Object.entries(definitions)
        .filter(([, { schedule }]) => schedule)
        .map(([name, { schedule }]) =>
            setInterval(() => functions[name].run().catch(console.error), INTERVALS_MS[schedule]),
        );
    return () => timers.forEach(clearInterval);
};
