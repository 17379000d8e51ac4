import get from 'lodash/get.js';

export const FUNCTIONS_REGION = 'asia-northeast3';

/** How long a client waits for the server before it offers a retry. */
export const REQUEST_TIMEOUT_MS = 10_000;

const REQUIRED_KEYS = [
    'firebase.apiKey',
    'firebase.authDomain',
    'firebase.projectId',
    'firebase.appId',
    'webServiceUrl',
];

/** Returns `config`, the content of client.config.json, or throws an error naming its missing keys. */
export const validateClientConfig = (config) => {
    const missingKeys = REQUIRED_KEYS.filter((key) => !get(config, key));
    if (missingKeys.length > 0) {
        throw new Error(`client.config.json has no value for: ${missingKeys.join(', ')}`);
    }
    return config;
};
