import { confirmationSchema } from '@madang/domain/tuition/schemas';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

import { sendSignedRequest } from './sendSignedRequest.js';

const checkoutResponseSchema = z.object({ url: z.url({ protocol: /^https?$/ }) });

/** Returns the `PaymentProvider` that implements the protocol of docs/payments-and-push.md. */
export const createHostedCheckout = ({ checkoutUrl, secret, functionsUrl }) => ({
    /** Returns the checkout page's `url`, and the `returnUrl` and `cancelUrl` at which it ends. */
    createCheckout: async (order) => {
        const callbacksUrl = `${functionsUrl}/paymentCallbacks`;
        const exitUrls = {
            returnUrl: `${callbacksUrl}/return/${order.attemptId}`,
            cancelUrl: `${callbacksUrl}/cancel`,
        };
        const payload = { ...order, ...exitUrls, confirmationUrl: `${callbacksUrl}/confirmation` };
        const response = await sendSignedRequest({ url: checkoutUrl, secret, payload });
        return { ...checkoutResponseSchema.parse(await response.json()), ...exitUrls };
    },

    /** Returns the request's confirmation. Throws on a wrong signature, timestamp or body. */
    parseConfirmation: ({ rawBody, headers }) =>
        confirmationSchema.parse(new Webhook(secret).verify(rawBody, headers)),
});
