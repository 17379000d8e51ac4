import { onDocumentUpdated } from 'firebase-functions/firestore';

import { defineTrigger } from '../core/defineTrigger.js';
import { findAcademyDocument, queryAcademyDocuments } from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { readChildren } from '../students/queries.js';

/** Reads the member again, because events can arrive out of order. */
const copyProfile = async (scope, memberId) => {
    const { db, transaction, academyId } = scope;
    const member = await findAcademyDocument(scope, 'members', memberId);
    if (!member) {
        return;
    }
    const { authUserId, name, phone } = member;
    const children = await readChildren(scope, authUserId);
    const taughtClasses = await transaction.get(
        queryAcademyDocuments(db, 'classSessions', academyId).where(
            'instructorId',
            '==',
            authUserId,
        ),
    );

    for (const { ref } of taughtClasses.docs) {
        transaction.update(ref, { instructorName: name });
    }
    for (const child of children) {
        const contacts = child.contacts.map((contact) =>
            contact.guardianId === authUserId ? { ...contact, name, phone } : contact,
        );
        transaction.update(db.doc(`students/${child.id}`), { contacts });
    }
};

/** Keeps the copies of a member's name and phone, on classes and students, up to date. */
export const syncMemberProfile = defineTrigger({
    onEvent: onDocumentUpdated,
    collection: 'members',
    handle: async ({ before, after }, context) => {
        if (before.name !== after.name || before.phone !== after.phone) {
            await runAcademyTransaction(context, after.academyId, (scope) =>
                copyProfile(scope, after.id),
            );
        }
    },
});
