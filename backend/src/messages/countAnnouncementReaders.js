import { academyInputSchema, idSchema } from '@madang/domain/fields';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import uniqBy from 'lodash/uniqBy.js';

import { defineCallable } from '../core/defineCallable.js';
import { readDocuments, requireAcademyDocument } from '../core/documents.js';
import { getDocumentSubjectId, querySubjectNotifications } from '../notifications/subjects.js';

const countFamilies = (copies) => uniqBy(copies, 'familyId').length;

/** A family has read an announcement once any of its guardians has. */
export const countAnnouncementReaders = defineCallable({
    access: STAFF_ROLES,
    schema: academyInputSchema.extend({ announcementId: idSchema }),
    handle: async ({ academyId, announcementId }, { db }) => {
        const scope = { db, academyId };
        await requireAcademyDocument(scope, 'announcements', announcementId);
        const subjectId = getDocumentSubjectId('announcements', announcementId);
        const copies = await readDocuments(
            querySubjectNotifications(scope, subjectId).select('familyId', 'readAt'),
        );

        return {
            familyCount: countFamilies(copies),
            readCount: countFamilies(copies.filter(({ readAt }) => readAt !== null)),
        };
    },
});
