import { FUNCTIONS_REGION } from '@madang/domain/config';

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
            ({ data }) =>
                handle({ before: data.before.data(), after: data.after.data() }, dependencies),
        ),
});
