import { queryApplicationStatus } from '../admissions/applications.js';
import { deleteMatchingDocuments } from '../core/bulkWrites.js';
import { getDocumentSubjectId } from '../notifications/subjects.js';

/** The application is deleted last, so that an interrupted erasure can be repeated. */
export const eraseApplication = async (db, { id }) => {
    const subjectId = getDocumentSubjectId('applications', id);
    await deleteMatchingDocuments(
        db.collection('notifications').where('subjectIds', 'array-contains', subjectId),
    );
    await deleteMatchingDocuments(queryApplicationStatus(db, id));
    await db.doc(`applications/${id}`).delete();
};
