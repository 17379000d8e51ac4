const path = require('node:path');

const mobileConfig = require('@madang/mobile/metro.config');

module.exports = {
    ...mobileConfig,
    // Debug builds request /dev/phone/index.bundle, a path from the repository root.
    server: { ...mobileConfig.server, unstable_serverRoot: path.resolve(__dirname, '../..') },
};
