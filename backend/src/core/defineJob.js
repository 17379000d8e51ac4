import { FUNCTIONS_REGION } from '@madang/domain/config';
import { onSchedule } from 'firebase-functions/scheduler';

export const EVERY_MINUTE = '* * * * *';
export const EVERY_DAY = '0 4 * * *';

const JOB_TIMEOUT_SECONDS = 540;

/** Defines a job that runs `handle(context)` on `schedule`, a cron expression in Korean time. */
export const defineJob = ({ schedule, handle }) => ({
    schedule,
    createFunction: (dependencies) =>
        onSchedule(
            {
                region: FUNCTIONS_REGION,
                schedule,
                timeZone: 'Asia/Seoul',
                timeoutSeconds: JOB_TIMEOUT_SECONDS,
            },
            () => handle(dependencies),
        ),
});
