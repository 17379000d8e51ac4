/** Returns the academy of `scope`, read in its transaction if it has one. */
export const readAcademy = async ({ db, transaction, academyId }) => {
    const [snapshot] = await (transaction ?? db).getAll(db.doc(`academies/${academyId}`));
    return snapshot.data();
};
