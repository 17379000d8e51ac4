/** Writes that are independent of each other: any number fits, and a rerun completes them. */
import { GrpcStatus } from 'firebase-admin/firestore';

/** Calls `write(writer, item)` for each of `items`, and rejects if one of the writes fails. */
const writeInBulk = async (db, items, write) => {
    const writer = db.bulkWriter({ throttling: false });
    const writes = Promise.all(items.map((item) => write(writer, item)));
    const [results] = await Promise.all([writes, writer.close()]);
    return results;
};

/** Creates each of `documents` under its `id` unless that id exists. Returns those it created. */
export const createMissingDocuments = async (db, collection, documents) => {
    const results = await writeInBulk(db, documents, async (writer, document) => {
        try {
            await writer.create(db.collection(collection).doc(document.id), document);
            return [document];
        } catch (error) {
            if (error.code === GrpcStatus.ALREADY_EXISTS) {
                return [];
            }
            throw error;
        }
    });
    return results.flat();
};

export const updateMatchingDocuments = async (query, changes) => {
    const { docs } = await query.select().get();
    await writeInBulk(query.firestore, docs, (writer, { ref }) => writer.update(ref, changes));
};

export const deleteMatchingDocuments = async (query) => {
    const { docs } = await query.select().get();
    await writeInBulk(query.firestore, docs, (writer, { ref }) => writer.delete(ref));
};
