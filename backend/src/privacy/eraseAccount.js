import { deleteMatchingDocuments, updateMatchingDocuments } from '../core/bulkWrites.js';
import { queryAcademyDocuments, readDocuments } from '../core/documents.js';
import { readMemberships } from '../members/readMemberships.js';
import { isLastOperator } from '../members/staff.js';
import { closeAcademy } from './closeAcademy.js';
import { eraseApplication } from './eraseApplication.js';
import { eraseMember } from './eraseMember.js';

const deleteAuthUser = async (auth, authUserId) => {
    try {
        await auth.deleteUser(authUserId);
    } catch (error) {
        if (error.code !== 'auth/user-not-found') {
            throw error;
        }
    }
};

/** Erases the documents that belong to or name the user, among those of `queryCollection`. */
const eraseUserRecords = async (db, authUserId, queryCollection) => {
    const queryByUser = (collection, field) =>
        queryCollection(collection).where(field, '==', authUserId);
    const applications = await readDocuments(queryByUser('applications', 'applicantId'));

    await deleteMatchingDocuments(queryByUser('notifications', 'recipientId'));
    await Promise.all([
        ...applications.map((application) => eraseApplication(db, application)),
        deleteMatchingDocuments(
            queryCollection('notifications').where('subjectIds', 'array-contains', authUserId),
        ),
        deleteMatchingDocuments(queryByUser('absenceReports', 'authorId')),
        deleteMatchingDocuments(queryByUser('invites', 'createdBy')),
        deleteMatchingDocuments(queryByUser('invites', 'redeemedBy')),
        updateMatchingDocuments(queryByUser('progressNotes', 'authorId'), { authorName: '' }),
        updateMatchingDocuments(queryByUser('shuttleRuns', 'attendantId'), { attendantName: '' }),
    ]);
};

const eraseMembership = async (context, member, request) => {
    const { db } = context;
    const { academyId, authUserId } = member;
    if (request.closingAcademyIds.includes(academyId) && (await isLastOperator(context, member))) {
        await closeAcademy(context, member);
        return;
    }
    await eraseUserRecords(db, authUserId, (collection) =>
        queryAcademyDocuments(db, collection, academyId),
    );
    await eraseMember(context, member, request);
};

/**
 * Carries out one deletion request, and deletes it last, so that an interrupted erasure is
 * repeated. An academy that the user joined after the request keeps them, and so their login.
 */
export const eraseAccount = async (context, authUserId) => {
    const { db, auth } = context;
    const requestReference = db.doc(`deletionRequests/${authUserId}`);
    const request = (await requestReference.get()).data();
    const isCancelled = request === undefined;
    if (isCancelled) {
        return;
    }

    const memberships = await readMemberships(context, authUserId);
    const endingMemberships = memberships.filter(
        ({ deletionRequestedAt }) => deletionRequestedAt !== null,
    );
    for (const member of endingMemberships) {
        await eraseMembership(context, member, request);
    }
    if (endingMemberships.length === memberships.length) {
        await eraseUserRecords(db, authUserId, (collection) => db.collection(collection));
        await deleteAuthUser(auth, authUserId);
    }
    await requestReference.delete();
};
