import { collection, doc, getDocsFromServer, onSnapshot, query, where } from 'firebase/firestore';

const toDocuments = (snapshot) => snapshot.docs.map((document) => document.data());

/** Skips cached snapshots: without a connection they are empty or incomplete. */
const watchServerData = (source, toData, observer) =>
    onSnapshot(
        source,
        { includeMetadataChanges: true },
        (snapshot) => {
            if (!snapshot.metadata.fromCache) {
                observer.next(toData(snapshot));
            }
        },
        observer.error,
    );

/** `filters` are `[field, operator, value]` arrays. An `observer` is `{ next, error }`. */
export const createDocumentApi = (db) => {
    const buildQuery = (collectionName, filters) =>
        query(collection(db, collectionName), ...filters.map((filter) => where(...filter)));

    return {
        readDocuments: async (collectionName, filters) =>
            toDocuments(await getDocsFromServer(buildQuery(collectionName, filters))),
        watchDocuments: (collectionName, filters, observer) =>
            watchServerData(buildQuery(collectionName, filters), toDocuments, observer),
        /** Reports null for a document that does not exist. */
        watchDocument: (collectionName, id, observer) =>
            watchServerData(
                doc(db, collectionName, id),
                (snapshot) => snapshot.data() ?? null,
                observer,
            ),
    };
};
