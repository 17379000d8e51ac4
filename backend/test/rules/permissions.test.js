import assert from 'node:assert/strict';
import { test } from 'node:test';

import { generateId } from '@madang/domain/ids';
import {
    buildAbsenceReport,
    buildAnnouncement,
    buildProgressNote,
    buildRideEvent,
} from '@madang/domain/test/builders';
import difference from 'lodash/difference.js';

import { createTestAcademy } from '../support/academy.js';
import {
    createActors,
    EVERYONE,
    MEMBERS,
    OPERATOR,
    STAFF,
    STAFF_AND_PARENT,
} from '../support/actors.js';
import { db } from '../support/backend.js';
import { readSourceFiles } from '../support/readSourceFiles.js';
import { getClient, isAllowed, rules } from './environment.js';

const academy = await createTestAcademy();
const actors = await createActors(academy);
const parentId = academy.parent.authUserId;
const instructorId = academy.instructor.authUserId;
// Being listed as a guardian must not be enough without a membership.
const student = await academy.addStudent({
    guardianIds: [parentId, actors.removedMember.authUserId],
});
const studentId = student.id;
const run = await academy.addShuttleRun();
const classSession = await academy.addClassSession();

const CHILD_RECORD = {
    get: STAFF_AND_PARENT,
    list: STAFF,
    listOwn: STAFF_AND_PARENT,
    ownFilter: ['studentId', '==', studentId],
};
const allowReads = (actorNames) => ({ get: actorNames, list: actorNames });

/**
 * For each collection, the actors who may perform each operation on `document`. All others are
 * denied. `list` reads the whole academy, `listOwn` adds `ownFilter`, and `update` writes `changes`.
 */
const PERMISSIONS = {
    absencePatterns: allowReads(STAFF),
    absenceReports: {
        ...CHILD_RECORD,
        document: buildAbsenceReport({
            studentId,
            authorId: parentId,
            startDate: '2099-01-01',
            endDate: '2099-01-03',
        }),
        changes: { endDate: '2099-01-02' },
        create: ['parent'],
        update: ['parent'],
        delete: ['parent'],
    },
    academies: { document: { id: academy.id }, get: MEMBERS },
    announcementReceipts: allowReads(STAFF),
    announcements: {
        ...allowReads(STAFF),
        document: buildAnnouncement({
            authorId: instructorId,
            audience: 'class',
            audienceId: classSession.id,
        }),
        changes: { body: 'Edited' },
        create: ['instructor'],
        delete: ['instructor'],
    },
    applications: allowReads(OPERATOR),
    applicationStatuses: { get: EVERYONE },
    attendance: CHILD_RECORD,
    auditLogs: allowReads(OPERATOR),
    classCancellations: allowReads(MEMBERS),
    classSessions: { ...allowReads(MEMBERS), document: classSession },
    deletionRequests: { document: { id: parentId }, get: ['parent'] },
    idempotencyKeys: {},
    invites: allowReads(OPERATOR),
    invoices: {
        ...CHILD_RECORD,
        changes: { status: 'paid' },
        get: ['parent', 'operator'],
        list: OPERATOR,
        listOwn: ['parent', 'operator'],
    },
    members: {
        document: academy.parent,
        ownFilter: ['authUserId', '==', parentId],
        changes: { name: 'Eunji Park' },
        get: ['parent', 'operator'],
        list: OPERATOR,
        listOwn: ['parent', 'operator'],
        update: ['parent'],
    },
    notifications: {
        document: { recipientId: parentId, readAt: null },
        ownFilter: ['recipientId', '==', parentId],
        changes: { readAt: run.startedAt },
        get: ['parent'],
        listOwn: ['parent'],
        update: ['parent'],
    },
    paymentAttempts: allowReads(OPERATOR),
    progressNotes: {
        ...CHILD_RECORD,
        document: buildProgressNote({ studentId, authorId: instructorId }),
        changes: { body: 'Edited' },
        create: ['instructor'],
        delete: ['instructor'],
    },
    rateLimits: {},
    receiptCounters: {},
    rideEvents: {
        ...CHILD_RECORD,
        document: buildRideEvent({ run, student }),
        changes: { state: 'absent', previousState: 'waiting' },
        update: ['instructor'],
    },
    shuttleRoutes: allowReads(STAFF),
    shuttleRuns: { ...allowReads(STAFF), document: run },
    students: {
        ...CHILD_RECORD,
        document: student,
        ownFilter: ['guardianIds', 'array-contains', parentId],
    },
    tuitionPlans: allowReads(OPERATOR),
};

const queryAcademy = (collection) => collection.where('academyId', '==', academy.id);

const OPERATIONS = {
    get: (collection, { document }) => collection.doc(document.id).get({ source: 'server' }),
    list: (collection) => queryAcademy(collection).get({ source: 'server' }),
    listOwn: (collection, { ownFilter }) =>
        queryAcademy(collection)
            .where(...ownFilter)
            .get({ source: 'server' }),
    create: (collection, { document }) => {
        const id = generateId();
        return collection.doc(id).set({ ...document, id });
    },
    update: (collection, { document, changes = { name: 'Edited' } }) =>
        collection.doc(document.id).update(changes),
    delete: (collection, { document }) => collection.doc(document.id).delete(),
};

const listAllowedActors = async (collectionName, operation) => {
    const entry = PERMISSIONS[collectionName];
    const document = {
        id: 'document',
        ...(entry.document ?? { studentId }),
        academyId: academy.id,
    };
    const allowedActors = [];
    for (const actorName of EVERYONE) {
        const reference = db.collection(collectionName).doc(document.id);
        await reference.set(document);
        const collection = getClient(actors[actorName]).collection(collectionName);
        if (await isAllowed(OPERATIONS[operation](collection, { ...entry, document }))) {
            allowedActors.push(actorName);
        }
    }
    return allowedActors;
};

for (const [collectionName, entry] of Object.entries(PERMISSIONS)) {
    const operations = Object.keys(OPERATIONS).filter(
        (name) => name !== 'listOwn' || entry.ownFilter,
    );
    for (const operation of operations) {
        const expectedActors = entry[operation] ?? [];

        test(`allows ${operation} on ${collectionName} only to [${expectedActors}]`, async () => {
            assert.deepEqual(await listAllowedActors(collectionName, operation), expectedActors);
        });
    }
}

const findNames = (text, pattern) => [
    ...new Set([...text.matchAll(pattern)].map(([, name]) => name)),
];

test('lists each collection of firestore.rules', () => {
    const names = findNames(rules, /match \/([^/\s]+)/g);

    assert.deepEqual(difference(names, Object.keys(PERMISSIONS)), ['databases']);
});

test('lists exactly the collections that the backend uses', () => {
    const source = readSourceFiles()
        .map(({ text }) => text)
        .join('');
    const pattern =
        /(?:\.doc\(`|collection(?:\(|: )'|(?:Documents?|Collection)\(\s*\w+,\s*')(\w+)/g;

    assert.deepEqual(findNames(source, pattern).sort(), Object.keys(PERMISSIONS).sort());
});
