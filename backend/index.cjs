// CommonJS, because Cloud Functions deploys each key of `module.exports` under its own name.
const { systemClock } = require('@madang/domain/dates');
const { initializeApp } = require('firebase-admin/app');

const { createFunctions } = require('./src/createFunctions.js');

module.exports = createFunctions({ app: initializeApp(), clock: systemClock });
