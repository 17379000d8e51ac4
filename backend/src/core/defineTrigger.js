import { FUNCTIONS_REGION } from '@madang/domain/config';

import { logError } from './logError.js';

/**
 * Defines a trigger on `collection`. `onEvent` is `onDocumentUpdated` or `onDocumentWritten`.
 * `handle({ before, after }, context)` receives the document's data, or undefined where it does
 * not exist. Events arrive at least once and in any order, and a failed one is retried, so
 * `handle` must be idempotent.
 */
export const defineTrigger = ({ onEvent, collection, handle }) => ({
    createFunction: (dependencies) =>
        onEvent(
            { region: FUNCTIONS_REGION, document: `${collection}/{documentId}`, retry: true },
            async ({ data: { before, after } }) => {
                try {
                    await handle({ before: before.data(), after: after.data() }, dependencies);
                } catch (error) {
                    logError('The trigger failed', error);
                    throw new Error(`The event on collection=${collection} needs a retry`);
                }
            },
        ),
});
