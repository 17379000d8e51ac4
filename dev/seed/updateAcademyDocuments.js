import { updateMatchingDocuments } from '@madang/backend/core/bulkWrites';
import { queryAcademyDocuments } from '@madang/backend/core/documents';
import { getFirestore } from 'firebase-admin/firestore';

import { createAdminApp } from '../emulators/admin.js';

/** Applies `changes` to each of the academy's documents in `collection`. */
export const updateAcademyDocuments = (academyId, collection, changes) =>
    updateMatchingDocuments(
        queryAcademyDocuments(getFirestore(createAdminApp()), collection, academyId),
        changes,
    );
