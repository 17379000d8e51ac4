import { academyInputSchema, idSchema } from '@madang/domain/fields';
import { MEMBER_ROLES } from '@madang/domain/members/roles';
import { FieldValue } from 'firebase-admin/firestore';

import { defineCallable } from '../core/defineCallable.js';
import { readDocuments, requireAcademyDocument } from '../core/documents.js';
import { getDocumentSubjectId, querySubjectNotifications } from '../notifications/subjects.js';

/** Counts the caller's family as a reader, if the announcement was addressed to them. */
export const recordAnnouncementRead = defineCallable({
    access: MEMBER_ROLES,
    schema: academyInputSchema.extend({ announcementId: idSchema }),
    handle: async ({ academyId, announcementId }, { db, caller }) => {
        const scope = { db, academyId };
        await requireAcademyDocument(scope, 'announcements', announcementId);
        const copies = querySubjectNotifications(
            scope,
            getDocumentSubjectId('announcements', announcementId),
        );
        const [ownCopy] = await readDocuments(copies.where('recipientId', '==', caller.authUserId));

        if (ownCopy) {
            await db
                .doc(`announcementReceipts/${announcementId}`)
                .update({ readFamilyIds: FieldValue.arrayUnion(ownCopy.familyId) });
        }
    },
});
