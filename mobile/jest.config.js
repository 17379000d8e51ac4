const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    '@react-navigation',
    'standard-navigation',
    '@?firebase',
    '@hyunbinseo',
    '@hookform',
    'nanoid',
];

const createProject = (platform) => ({
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/test/**/*.test.js'],
    transform: {
        '\\.m?js$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }],
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = {
    projects: [
        createProject('ios'),
        createProject('android'),
        {
            ...createProject('android'),
            displayName: 'simulation',
            testMatch: ['<rootDir>/test/simulation/*.js'],
        },
    ],
    // The emulator reruns every open listener on each write, so parallel suites slow each other.
    maxWorkers: 1,
    workerIdleMemoryLimit: '1500MB',
    testTimeout: 120_000,
};
