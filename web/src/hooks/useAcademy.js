import { useCallback } from 'react';
import { useOutletContext } from 'react-router';

import { useApi } from './useApi.js';
import { useSubscription, watchAll } from './useSubscription.js';

/** Returns the academy that the operator has open. Only the console's pages have one. */
export const useAcademy = () => useOutletContext();

/** Subscribes to the academy's documents in each of `collectionNames`, a module-level constant. */
export const useAcademyCollections = (collectionNames) => {
    const api = useApi();
    const { id } = useAcademy();
    const subscribe = useCallback(
        (observer) =>
            watchAll(collectionNames, observer, (name, itemObserver) =>
                api.watchDocuments(name, [['academyId', '==', id]], itemObserver),
            ),
        [api, id, collectionNames],
    );
    return useSubscription(subscribe);
};
