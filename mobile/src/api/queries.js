/**
 * A query describes data for `useSubscription`: `{ key, subscribe }`, and a `cacheName` if its last
 * result should be available with no signal. Queries with equal keys share one listener.
 */
import { collection, doc, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** `filters` are `[field, operator, value]`, and `order` is `[field, direction]`. */
export const buildFirestoreQuery = (db, collectionName, { filters, order, maxCount }) =>
    query(
        collection(db, collectionName),
        ...filters.map((filter) => where(...filter)),
        ...(order ? [orderBy(...order)] : []),
        ...(maxCount ? [limit(maxCount)] : []),
    );

/** Returns the filters for documents whose own date range overlaps the given one. */
export const buildOverlapFilters = ({ startDate, endDate }) => [
    ['endDate', '>=', startDate],
    ['startDate', '<=', endDate],
];

/** An unchanged document keeps its object identity, so that its row does not render again. */
const listenToQuery = (firestoreQuery, { onData, onError }) => {
    const documentsById = new Map();
    let hasServerData = false;

    const handleSnapshot = (snapshot) => {
        const changes = snapshot.docChanges();
        changes.forEach((change) => documentsById.set(change.doc.id, change.doc.data()));
        // With no connection, the first snapshot is an empty one from the SDK's cache.
        const hasNewData = hasServerData ? changes.length > 0 : !snapshot.metadata.fromCache;
        if (hasNewData) {
            hasServerData = true;
            onData(snapshot.docs.map(({ id }) => documentsById.get(id)));
        }
    };
    return onSnapshot(firestoreQuery, LISTEN_OPTIONS, handleSnapshot, onError);
};

/** The rules deny reading a deleted document, so a denial also yields null. */
const listenToDocument = (reference, { onData, onError }) =>
    onSnapshot(
        reference,
        LISTEN_OPTIONS,
        (snapshot) => {
            if (snapshot.exists() || !snapshot.metadata.fromCache) {
                onData(snapshot.data() ?? null);
            }
        },
        (error) => (error.code === 'permission-denied' ? onData(null) : onError(error)),
    );

export const describeQuery = (
    collectionName,
    { cacheName, isCacheable = Boolean, ...constraints },
) => ({
    key: JSON.stringify([collectionName, constraints]),
    cacheName,
    isCacheable,
    subscribe: ({ db }, observer) =>
        listenToQuery(buildFirestoreQuery(db, collectionName, constraints), observer),
});

/** Limits the query, and its `cacheName`, to one academy. */
export const describeAcademyQuery = (
    collectionName,
    academyId,
    { filters = [], cacheName, ...options } = {},
) =>
    describeQuery(collectionName, {
        ...options,
        filters: [['academyId', '==', academyId], ...filters],
        cacheName: cacheName && `${academyId}/${cacheName}`,
    });

/** Its data is null when the document is deleted or no longer permitted. */
export const describeDocument = (collectionName, id, { cacheName } = {}) => ({
    key: `${collectionName}/${id}`,
    cacheName,
    isCacheable: Boolean,
    subscribe: ({ db }, observer) => listenToDocument(doc(db, collectionName, id), observer),
});

/** Describes data that `fetchData(firebase)` reads once. It is read again when `keyParts` change. */
export const describeFetch = (keyParts, fetchData) => ({
    key: JSON.stringify(keyParts),
    subscribe: (firebase, { onData, onError }) => {
        let isActive = true;
        fetchData(firebase).then(
            (data) => isActive && onData(data),
            (error) => isActive && onError(error),
        );
        return () => {
            isActive = false;
        };
    },
});
