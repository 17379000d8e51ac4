/** Writes the collections in order, because the triggers of later ones read the earlier ones. */
export const storeCollections = async (db, documentsByCollection) => {
    for (const [collection, documents] of Object.entries(documentsByCollection)) {
        const writer = db.bulkWriter({ throttling: false });
        const writes = documents.map((document) =>
            writer.set(db.collection(collection).doc(document.id), document),
        );
        await Promise.all([...writes, writer.close()]);
    }
};
