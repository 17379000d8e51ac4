import { createAccountApi } from './accounts.js';
import { createCallableApi } from './callables.js';
import { createDocumentApi } from './documents.js';

/** Returns every server operation of the site. A `watch` function returns its unsubscribe function. */
export const createApi = ({ auth, db, functions }) => ({
    ...createAccountApi(auth),
    ...createCallableApi(functions),
    ...createDocumentApi(db),
});
