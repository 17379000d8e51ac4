/** Writes of any number of documents. They are not atomic, and a rerun completes them. */
import { GrpcStatus } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk.js';
import uniqBy from 'lodash/uniqBy.js';

const BATCH_SIZE = 200;

const commitBatch = (db, items, addWrite) => {
    const batch = db.batch();
    items.forEach((item) => addWrite(batch, item));
    return batch.commit();
};

/** One existing id fails the whole batch, which is then repeated without the existing ones. */
const createBatch = async (db, collection, documents) => {
    const getReference = ({ id }) => db.collection(collection).doc(id);
    try {
        await commitBatch(db, documents, (batch, document) =>
            batch.create(getReference(document), document),
        );
        return documents;
    } catch (error) {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) {
            throw error;
        }
        const snapshots = await db.getAll(...documents.map(getReference));
        return createBatch(
            db,
            collection,
            documents.filter((_, index) => !snapshots[index].exists),
        );
    }
};

/** Creates each of `documents` under its `id` unless that id exists. Returns those it created. */
export const createMissingDocuments = async (db, collection, documents) => {
    const createdDocuments = [];
    for (const batchDocuments of chunk(uniqBy(documents, 'id'), BATCH_SIZE)) {
        createdDocuments.push(...(await createBatch(db, collection, batchDocuments)));
    }
    return createdDocuments;
};

const writeMatchingDocuments = async (query, addWrite) => {
    const { docs } = await query.select().get();
    for (const snapshots of chunk(docs, BATCH_SIZE)) {
        await commitBatch(query.firestore, snapshots, addWrite);
    }
};

export const updateMatchingDocuments = (query, changes) =>
    writeMatchingDocuments(query, (batch, { ref }) => batch.update(ref, changes));

export const deleteMatchingDocuments = (query) =>
    writeMatchingDocuments(query, (batch, { ref }) => batch.delete(ref));
