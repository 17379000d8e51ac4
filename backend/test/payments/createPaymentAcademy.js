import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { HOST } from '@madang/dev/environment';
import express from 'express';
import { Webhook } from 'standardwebhooks';

import { createHostedCheckout } from '../../src/payments/createHostedCheckout.js';
import { createTestAcademy } from '../support/academy.js';
import { createTestBackend } from '../support/backend.js';

export const generateSecret = () => `whsec_${randomBytes(24).toString('base64')}`;

const SECRET = generateSecret();

const buildSignatureHeaders = (body, { secret = SECRET, ageMs = 0 } = {}) => {
    const messageId = randomUUID();
    const timestamp = new Date(Date.now() - ageMs);
    return {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': Math.floor(timestamp / 1000),
        'webhook-signature': new Webhook(secret).sign(messageId, timestamp, body),
    };
};

/** Cloud Functions adds `rawBody` to each request. */
const parseJsonBody = express.json({
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
});

/**
 * Returns a test academy whose payments run over HTTP: one loopback server holds the provider's
 * checkout endpoint, which records its `orders`, and two instances of `paymentCallbacks`.
 */
export const createPaymentAcademy = async () => {
    const app = express().use(parseJsonBody);
    const server = app.listen(0, HOST).unref();
    await once(server, 'listening');
    const serverUrl = `http://${HOST}:${server.address().port}`;
    const academy = await createTestAcademy({
        paymentProvider: createHostedCheckout({
            checkoutUrl: `${serverUrl}/checkouts`,
            secret: SECRET,
            functionsUrl: serverUrl,
        }),
    });
    const instances = [academy, createTestBackend({ paymentProvider: academy.paymentProvider })];
    const orders = [];
    let requestCount = 0;

    app.use('/paymentCallbacks', (request, response) => {
        requestCount += 1;
        instances[requestCount % instances.length].functions.paymentCallbacks(request, response);
    });
    app.post('/checkouts', ({ rawBody, headers }, response) => {
        const order = new Webhook(SECRET).verify(rawBody, headers);
        orders.push(order);
        response.json({ url: `${serverUrl}/checkouts/${order.attemptId}` });
    });

    return {
        ...academy,
        orders,
        /** Returns the order that the provider received. */
        startPayment: async (invoice) => {
            await academy.callAs(academy.parent, 'startPayment', { invoiceId: invoice.id });
            return orders.at(-1);
        },
        /** Confirms `order` as the provider does, and returns the HTTP status. */
        sendConfirmation: async (order, outcome, signatureOptions) => {
            const { confirmationUrl, attemptId, amountKrw } = order;
            const body = JSON.stringify({ attemptId, amountKrw, outcome, paymentRef: attemptId });
            const headers = buildSignatureHeaders(body, signatureOptions);
            return (await fetch(confirmationUrl, { method: 'POST', headers, body })).status;
        },
    };
};
