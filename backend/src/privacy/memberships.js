import { readAcademy } from '../academies/readAcademy.js';
import { isLastOperator } from '../members/staff.js';

/** Returns the academies in which one of `memberships` is the last operator. */
export const readSolelyOperatedAcademies = async (scope, memberships) => {
    const academies = [];
    for (const member of memberships) {
        if (await isLastOperator(scope, member)) {
            academies.push(await readAcademy({ ...scope, academyId: member.academyId }));
        }
    }
    return academies;
};

export const writeDeletionRequestedAt = ({ db, transaction }, memberships, deletionRequestedAt) => {
    for (const { id } of memberships) {
        transaction.update(db.doc(`members/${id}`), { deletionRequestedAt });
    }
};
