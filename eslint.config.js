import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import globals from 'globals';

const NO_DEV_IMPORTS = {
    regex: '(^|/)(dev|test)(/|$)',
    message: 'Production code must not import from dev/ or test/.',
};
const NO_FIREBASE_IMPORTS = {
    regex: '^@?firebase',
    message: 'Only api modules and the backend call the Firebase SDK.',
};
const NO_REACT_IMPORTS = { regex: '^react', message: 'domain/ must not depend on React.' };
const NO_SCREEN_IMPORTS = {
    regex: '\\./(screens|navigation)/',
    message: 'Imports run one way: screens, hooks and stores, api, domain.',
};
const NO_STATE_IMPORTS = { ...NO_SCREEN_IMPORTS, regex: '\\./(components|hooks|stores)/' };

const restrictImports = (files, patterns) => ({
    files,
    ignores: ['*/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_IMPORTS, ...patterns] }] },
});

export default [
    { ignores: ['**/dist/', '**/build/', 'dev/.cache/', 'e2e/test-results/', 'mobile/vendor/'] },
    js.configs.recommended,
    ...reactNativeConfig,
    {
        files: ['**/*.{js,jsx,mjs,cjs}'],
        languageOptions: {
            globals: { ...globals.es2025, ...globals.node },
            parserOptions: {
                requireConfigFile: false,
                ecmaFeatures: { jsx: true },
                babelOptions: { parserOpts: { plugins: ['jsx'] } },
            },
        },
        rules: {
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'prefer-const': 'error',
            'react/react-in-jsx-scope': 'off',
        },
    },
    {
        files: ['web/**', 'e2e/**', 'dev/preview/**', 'dev/web/**'],
        languageOptions: { globals: globals.browser },
    },
    { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
    restrictImports(['backend/**', 'web/**'], []),
    restrictImports(['domain/**'], [NO_FIREBASE_IMPORTS, NO_REACT_IMPORTS]),
    restrictImports(['mobile/**', 'web/src/**'], [NO_FIREBASE_IMPORTS]),
    restrictImports(['mobile/{src,components}/**'], [NO_FIREBASE_IMPORTS, NO_SCREEN_IMPORTS]),
    restrictImports(['{mobile,web}/src/api/**'], [NO_SCREEN_IMPORTS, NO_STATE_IMPORTS]),
];
