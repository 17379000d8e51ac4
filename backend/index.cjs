// CommonJS, because Cloud Functions deploys each key of `module.exports` under its own name.
const path = require('node:path');

const { FUNCTIONS_REGION } = require('@madang/domain/config');
const { systemClock } = require('@madang/domain/dates');
const { initializeApp } = require('firebase-admin/app');

const { createFunctions } = require('./src/createFunctions.js');
const { createInboxPushSender } = require('./src/notifications/createInboxPushSender.js');
const { createHostedCheckout } = require('./src/payments/createHostedCheckout.js');

const { GCLOUD_PROJECT, PAYMENT_CHECKOUT_URL, PAYMENT_SECRET } = process.env;

const app = initializeApp();
const functionsUrl = `https://${FUNCTIONS_REGION}-${GCLOUD_PROJECT}.cloudfunctions.net`;

// PAYMENT_SECRET is present only in the functions that declare it.
const paymentProvider =
    PAYMENT_CHECKOUT_URL && PAYMENT_SECRET
        ? createHostedCheckout({
              checkoutUrl: PAYMENT_CHECKOUT_URL,
              secret: PAYMENT_SECRET,
              functionsUrl,
          })
        : null;

module.exports = createFunctions({
    app,
    clock: systemClock,
    pushSender: createInboxPushSender({ app, clock: systemClock }),
    paymentProvider,
    site: {
        directory: path.join(__dirname, 'site'),
        connectOrigins: [
            'https://firestore.googleapis.com',
            'https://identitytoolkit.googleapis.com',
            'https://securetoken.googleapis.com',
            functionsUrl,
        ],
    },
});
