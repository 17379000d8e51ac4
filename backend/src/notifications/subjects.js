import { deleteMatchingDocuments } from '../core/bulkWrites.js';
import { queryAcademyDocuments } from '../core/documents.js';

/** The prefix keeps a client-chosen `id` from naming a student or a user. */
export const getDocumentSubjectId = (collection, id) => `${collection}:${id}`;

export const querySubjectNotifications = ({ db, academyId }, subjectId) =>
    queryAcademyDocuments(db, 'notifications', academyId).where(
        'subjectIds',
        'array-contains',
        subjectId,
    );

export const deleteSubjectNotifications = (scope, subjectId) =>
    deleteMatchingDocuments(querySubjectNotifications(scope, subjectId));
