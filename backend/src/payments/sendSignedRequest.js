import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

/** Below the client's timeout, so that the payer sees the cause. */
const REQUEST_TIMEOUT_MS = 7000;

/** POSTs `payload` as JSON with a Standard Webhooks signature. Throws unless the status is 2xx. */
export const sendSignedRequest = async ({ url, secret, payload }) => {
    const messageId = randomUUID();
    const timestamp = new Date();
    const body = JSON.stringify(payload);
    const response = await fetch(url, {
        method: 'POST',
        headers: {
            'content-type': 'application/json',
            'webhook-id': messageId,
            'webhook-timestamp': String(Math.floor(timestamp.getTime() / 1000)),
            'webhook-signature': new Webhook(secret).sign(messageId, timestamp, body),
        },
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
        const error = new Error(`POST ${url} returned status=${response.status}`);
        throw Object.assign(error, { code: response.status });
    }
    return response;
};
