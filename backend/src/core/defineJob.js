import { FUNCTIONS_REGION } from '@madang/domain/config';
import { onSchedule } from 'firebase-functions/scheduler';

export const EVERY_MINUTE = '* * * * *';
export const EVERY_DAY = '0 4 * * *';

/** A daily job covers all academies, so it has the platform's maximum timeout, and retries. */
const OPTIONS_BY_SCHEDULE = {
    [EVERY_MINUTE]: { timeoutSeconds: 60 },
    [EVERY_DAY]: { timeoutSeconds: 1800, retryCount: 3, minBackoffSeconds: 600 },
};

/** Defines a job that runs `handle(context)` on `schedule`, a cron expression in Korean time. */
export const defineJob = ({ schedule, handle }) => ({
    schedule,
    createFunction: (dependencies) =>
        onSchedule(
            {
                region: FUNCTIONS_REGION,
                schedule,
                timeZone: 'Asia/Seoul',
                ...OPTIONS_BY_SCHEDULE[schedule],
            },
            () => handle(dependencies),
        ),
});
