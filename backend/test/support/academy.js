import {
    buildAcademy,
    buildClassSession,
    buildMember,
    buildStudent,
} from '@madang/domain/test/builders';

import { queryAcademyDocuments, readDocuments } from '../../src/core/documents.js';
import { createTestBackend, db } from './backend.js';

/** Stores a new academy with one member of each role, and returns helpers bound to it. */
export const createTestAcademy = async (serviceOverrides) => {
    const backend = createTestBackend(serviceOverrides);
    const academy = buildAcademy();
    const academyId = academy.id;

    const addDocument = async (collection, fields) => {
        const document = { ...fields, academyId };
        await db.collection(collection).doc(document.id).set(document);
        return document;
    };
    const addMember = (overrides) =>
        addDocument('members', buildMember({ academyId, ...overrides }));

    const [operator, instructor, parent] = await Promise.all([
        addMember({ role: 'operator', name: 'Minji Kang', phone: '01000000101' }),
        addMember({ role: 'instructor', name: 'Sora Yoon', phone: '01000000102' }),
        addMember({ role: 'parent' }),
        db.doc(`academies/${academyId}`).set(academy),
    ]);

    return {
        ...academy,
        ...backend,
        operator,
        instructor,
        parent,
        addDocument,
        addMember,
        /** Adds a class that `instructor` teaches. */
        addClassSession: (overrides) =>
            addDocument(
                'classSessions',
                buildClassSession({ instructorId: instructor.authUserId, ...overrides }),
            ),
        /** Adds a child of `parent`. */
        addStudent: (overrides) =>
            addDocument(
                'students',
                buildStudent({ guardianIds: [parent.authUserId], ...overrides }),
            ),
        callAs: (user, name, input) => backend.callFunction(user, name, { academyId, ...input }),
        listDocuments: (collection) =>
            readDocuments(queryAcademyDocuments(db, collection, academyId)),
    };
};
