import chunk from 'lodash/chunk.js';

const BATCH_SIZE = 500;

/** Writes the collections in order, because the triggers of later ones read the earlier ones. */
export const storeCollections = async (db, documentsByCollection) => {
    for (const [collection, documents] of Object.entries(documentsByCollection)) {
        for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
            const batch = db.batch();
            batchDocuments.forEach((document) =>
                batch.set(db.collection(collection).doc(document.id), document),
            );
            await batch.commit();
        }
    }
};
