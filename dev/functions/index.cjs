const { createDevFunctions } = require('../emulators/createDevFunctions.js');

module.exports = createDevFunctions();
