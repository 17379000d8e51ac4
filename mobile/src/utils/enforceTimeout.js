import { REQUEST_TIMEOUT_MS } from '@madang/domain/config';

/** Rejects with the `timeout` failure unless `promise` settles within `timeoutMs`. */
export const enforceTimeout = (promise, timeoutMs = REQUEST_TIMEOUT_MS) =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            const error = new Error(`No response within timeoutMs=${timeoutMs}`);
            reject(Object.assign(error, { details: { errorCode: 'timeout' } }));
        }, timeoutMs);
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
