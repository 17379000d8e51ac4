import { once } from 'node:events';
import path from 'node:path';

import { sendSignedRequest } from '@madang/backend/payments/sendSignedRequest';
import express from 'express';
import { Webhook } from 'standardwebhooks';

import { CHECKOUT_URL, HOST, PORTS } from '../environment.js';
import { ROOT_DIRECTORY } from '../runner/paths.js';
import { requireFreePorts } from '../runner/prerequisites.js';
import { renderCheckoutPage, renderRedirectPage } from './renderCheckoutPage.js';
import { SANDBOX_SECRET } from './secret.js';

const LATE_CONFIRMATION_DELAY_MS = 5000;

const sendConfirmation = ({ confirmationUrl, attemptId, amountKrw }, outcome) =>
    sendSignedRequest({
        url: confirmationUrl,
        secret: SANDBOX_SECRET,
        payload: { attemptId, amountKrw, outcome, paymentRef: `sandbox-${attemptId}` },
    });

/** Each action of the page returns the URL that the payer is sent to. */
const ACTIONS = {
    approve: async (order) => {
        await sendConfirmation(order, 'approved');
        return order.returnUrl;
    },
    decline: async (order) => {
        await sendConfirmation(order, 'declined');
        return order.returnUrl;
    },
    confirmLate: (order) => {
        setTimeout(
            () => sendConfirmation(order, 'approved').catch(console.error),
            LATE_CONFIRMATION_DELAY_MS,
        );
        return order.returnUrl;
    },
    neverConfirm: (order) => order.returnUrl,
    cancel: (order) => order.cancelUrl,
};

const createSandboxApp = () => {
    const ordersById = new Map();
    const app = express();

    app.use('/fonts', express.static(path.join(ROOT_DIRECTORY, 'mobile/assets/fonts')));
    app.param('attemptId', (_request, response, next, attemptId) => {
        response.locals.order = ordersById.get(attemptId);
        return response.locals.order ? next() : response.sendStatus(404);
    });
    app.post('/checkouts', express.text({ type: 'application/json' }), (request, response) => {
        const order = new Webhook(SANDBOX_SECRET).verify(request.body, request.headers);
        ordersById.set(order.attemptId, order);
        response.json({ url: `${CHECKOUT_URL}/${order.attemptId}` });
    });
    app.get('/checkouts/:attemptId', (_request, response) => {
        response.send(renderCheckoutPage(response.locals.order, Object.keys(ACTIONS)));
    });
    app.post('/checkouts/:attemptId', express.urlencoded(), async (request, response) => {
        response.send(
            renderRedirectPage(await ACTIONS[request.body.action](response.locals.order)),
        );
    });
    return app;
};

/** Starts a payment provider that moves no money, and returns its stop function. */
export const startCheckoutSandbox = async () => {
    await requireFreePorts(['checkout']);
    const server = createSandboxApp().listen(PORTS.checkout, HOST);
    await once(server, 'listening');
    return () => server.close();
};
