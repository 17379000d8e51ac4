import { FUNCTIONS_REGION } from '@madang/domain/config';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export const createFirebase = (clientConfig) => {
    const app = initializeApp(clientConfig.firebase);
    return {
        // getAuth would load a script for pop-up sign-in, which the Content-Security-Policy blocks.
        auth: initializeAuth(app, { persistence: browserLocalPersistence }),
        db: getFirestore(app),
        functions: getFunctions(app, FUNCTIONS_REGION),
    };
};
