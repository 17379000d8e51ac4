import { generateId } from '@madang/domain/ids';
import {
    buildAcademy,
    buildClassSession,
    buildInvoice,
    buildMember,
    buildRideEvent,
    buildShuttleRun,
    buildStudent,
} from '@madang/domain/test/builders';
import sortBy from 'lodash/sortBy.js';

import { queryAcademyDocuments, readDocuments } from '../../src/core/documents.js';
import { createTestBackend, db } from './backend.js';

/** Returns a signed-in caller who has no membership. */
export const createUser = () => ({ authUserId: generateId() });

/** Stores a new academy with one member of each role, and returns helpers bound to it. */
export const createTestAcademy = async (serviceOverrides, academyFields) => {
    const backend = createTestBackend(serviceOverrides);
    const academy = buildAcademy(academyFields);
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

    const callAs = (user, name, input) => backend.callFunction(user, name, { academyId, ...input });
    const listDocuments = (collection) =>
        readDocuments(queryAcademyDocuments(db, collection, academyId));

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
        /** Adds a running run whose attendant is `instructor`. */
        addShuttleRun: (overrides) =>
            addDocument(
                'shuttleRuns',
                buildShuttleRun({ attendantId: instructor.authUserId, ...overrides }),
            ),
        addRideEvent: (overrides) => addDocument('rideEvents', buildRideEvent(overrides)),
        addInvoice: (overrides) => addDocument('invoices', buildInvoice(overrides)),
        callAs,
        callAsOperator: (name, input) => callAs(operator, name, input),
        callAsInstructor: (name, input) => callAs(instructor, name, input),
        listDocuments,
        /** Returns `field` of each notification of `member`, oldest first. */
        listInbox: async (member, field = 'type') =>
            sortBy(await listDocuments('notifications'), ['createdAt', field])
                .filter(({ recipientId }) => recipientId === member.authUserId)
                .map((notification) => notification[field]),
    };
};
