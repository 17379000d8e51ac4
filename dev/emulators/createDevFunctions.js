import { createFunctions } from '@madang/backend/createFunctions';
import { createInboxPushSender } from '@madang/backend/notifications/createInboxPushSender';
import { createHostedCheckout } from '@madang/backend/payments/createHostedCheckout';
import { systemClock } from '@madang/domain/dates';

import { SANDBOX_SECRET } from '../checkout/secret.js';
import { CHECKOUT_URL, FUNCTIONS_URL, HOST, PORTS } from '../environment.js';
import { SITE_DIRECTORY } from '../web/paths.js';
import { createAdminApp } from './admin.js';

export const createDevFunctions = () => {
    const app = createAdminApp();
    return createFunctions({
        app,
        clock: systemClock,
        pushSender: createInboxPushSender({ app, clock: systemClock }),
        paymentProvider: createHostedCheckout({
            checkoutUrl: CHECKOUT_URL,
            secret: SANDBOX_SECRET,
            functionsUrl: FUNCTIONS_URL,
        }),
        site: {
            directory: SITE_DIRECTORY,
            connectOrigins: [PORTS.auth, PORTS.firestore, PORTS.functions].map(
                (port) => `http://${HOST}:${port}`,
            ),
        },
    });
};
