import * as logger from 'firebase-functions/logger';

const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/gm;

/**
 * Logs `summary` with the name, code and stack frames of `error`. It omits the error's message,
 * in which an SDK or a vendor can quote personal details and tokens.
 */
export const logError = (summary, error) => {
    const heading = `${summary}: name=${error.name}, code=${error.code}`;
    const stackFrames = error.stack?.match(STACK_FRAME_PATTERN) ?? [];
    logger.write({ severity: 'ERROR', message: [heading, ...stackFrames].join('\n') });
};
