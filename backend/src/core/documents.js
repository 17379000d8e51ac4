import { HttpsError } from 'firebase-functions/https';

/** Returns the query over the documents of `academyId` in `collection`. */
export const queryAcademyDocuments = (db, collection, academyId) =>
    db.collection(collection).where('academyId', '==', academyId);

/** Returns the data of the documents that match `query`, read in `transaction` if one is given. */
export const readDocuments = async (query, transaction) => {
    const snapshot = await (transaction ? transaction.get(query) : query.get());
    return snapshot.docs.map((document) => document.data());
};

/** Returns the academy's documents in `collection` that match all `[field, operator, value]` filters. */
export const readAcademyCollection = ({ db, transaction, academyId }, collection, ...filters) => {
    let query = queryAcademyDocuments(db, collection, academyId);
    for (const filter of filters) {
        query = query.where(...filter);
    }
    return readDocuments(query, transaction);
};

/**
 * Returns a Map from id to data of those `ids` that exist in `collection` and belong to
 * `academyId`, read in `transaction` if one is given.
 */
export const findAcademyDocuments = async ({ db, transaction, academyId }, collection, ids) => {
    if (ids.length === 0) {
        return new Map();
    }
    const references = [...new Set(ids)].map((id) => db.collection(collection).doc(id));
    const snapshots = await (transaction ?? db).getAll(...references);
    return new Map(
        snapshots
            .filter((snapshot) => snapshot.get('academyId') === academyId)
            .map((snapshot) => [snapshot.id, snapshot.data()]),
    );
};

export const findAcademyDocument = async (scope, collection, id) =>
    (await findAcademyDocuments(scope, collection, [id])).get(id);

const createNotFoundError = (collection, id, academyId) =>
    new HttpsError('not-found', `${collection}/${id} does not exist in academyId=${academyId}`, {
        errorCode: 'notFound',
    });

/**
 * Returns the data of `ids` in order. `scope` is `{ db, transaction, academyId }`. A missing
 * document and another academy's document both throw `notFound`.
 */
export const requireAcademyDocuments = async (scope, collection, ids) => {
    const documentsById = await findAcademyDocuments(scope, collection, ids);
    const missingId = ids.find((id) => !documentsById.has(id));
    if (missingId) {
        throw createNotFoundError(collection, missingId, scope.academyId);
    }
    return ids.map((id) => documentsById.get(id));
};

export const requireAcademyDocument = async (scope, collection, id) => {
    const [document] = await requireAcademyDocuments(scope, collection, [id]);
    return document;
};

/** Returns the document that a save to `id` replaces, if any. Another academy's `id` throws. */
export const findUpsertTarget = async ({ db, transaction, academyId }, collection, id) => {
    const snapshot = await transaction.get(db.collection(collection).doc(id));
    if (snapshot.exists && snapshot.get('academyId') !== academyId) {
        throw createNotFoundError(collection, id, academyId);
    }
    return snapshot.data();
};
