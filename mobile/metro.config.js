const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // The hoisted packages, domain/ and client.config.json are outside this workspace.
    watchFolders: [path.resolve(__dirname, '..')],
});
