import { readDocuments } from '../core/documents.js';

/** Returns the member documents of `authUserId` in all academies. */
export const readMemberships = ({ db, transaction }, authUserId) =>
    readDocuments(db.collection('members').where('authUserId', '==', authUserId), transaction);
