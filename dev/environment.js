import { FUNCTIONS_REGION } from '@madang/domain/config';

export const PROJECT_ID = 'demo-madang';

export const HOST = '127.0.0.1';

/** The first three are also set in firebase.dev.json. */
export const PORTS = {
    auth: 9099,
    firestore: 8080,
    functions: 5001,
    inspector: 9229,
    metro: 8081,
    web: 5173,
    preview: 5174,
    checkout: 5175,
};

export const WEB_SERVICE_URL = `http://${HOST}:${PORTS.web}/`;
export const CHECKOUT_URL = `http://${HOST}:${PORTS.checkout}/checkouts`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
export const PREVIEW_URL = `http://${HOST}:${PORTS.preview}/`;

/** The development counterpart of client.config.json. */
export const DEV_CLIENT_CONFIG = {
    firebase: {
        apiKey: 'demo-api-key',
        authDomain: `${PROJECT_ID}.firebaseapp.com`,
        projectId: PROJECT_ID,
        appId: 'demo-app-id',
    },
    webServiceUrl: WEB_SERVICE_URL,
};
