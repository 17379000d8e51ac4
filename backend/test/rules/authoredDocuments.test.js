import { test } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { addDays, getToday, systemClock } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import {
    buildAbsenceReport,
    buildAnnouncement,
    buildProgressNote,
} from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { getClient } from './environment.js';

const academy = await createTestAcademy();
const { parent, instructor, operator } = academy;
const { id: studentId } = await academy.addStudent();
const otherChild = await academy.addStudent({ guardianIds: [] });
const instructorClass = await academy.addClassSession();
const operatorClass = await academy.addClassSession({ instructorId: operator.authUserId });
const otherAcademy = await createTestAcademy();
const foreignChild = await otherAcademy.addStudent({ guardianIds: [parent.authUserId] });
const foreignClass = await otherAcademy.addClassSession();

/** The rules compare with `request.time`, so these dates follow the system clock. */
const getDate = (dayOffset) => addDays(getToday(systemClock), dayOffset);

const BUILDERS = {
    absenceReports: () =>
        buildAbsenceReport({ studentId, startDate: getDate(0), endDate: getDate(3) }),
    progressNotes: (author) => buildProgressNote({ studentId, authorName: author.name }),
    announcements: () => buildAnnouncement(),
};

const createDocument = async (collection, author, overrides, id = generateId()) => {
    const reference = getClient(author).collection(collection).doc(id);
    const ownerFields = { id, academyId: academy.id, authorId: author.authUserId };
    await reference.set({ ...BUILDERS[collection](author), ...ownerFields, ...overrides });
    return reference;
};

const buildText = (length) => '가'.repeat(length);
const addressClass = ({ id }) => ({ audience: 'class', audienceId: id });

/** For each collection, `[description, author, overrides]` of allowed and denied creates. */
const CREATES = {
    absenceReports: {
        allowed: [
            ['a report from today', parent, { reason: buildText(200) }],
            ['not riding, without a reason', parent, { kind: 'notRiding', reason: '' }],
        ],
        denied: [
            ['a child of another family', parent, { studentId: otherChild.id }],
            ['a child in another academy', parent, { studentId: foreignChild.id }],
            ['an author who is staff but no guardian', operator, {}],
            ['a past startDate', parent, { startDate: getDate(-1) }],
            ['an endDate before startDate', parent, { startDate: getDate(9) }],
            ['a date that does not exist', parent, { endDate: '2099-02-30' }],
            ['an unknown kind', parent, { kind: 'late' }],
            ['an oversized reason', parent, { reason: buildText(201) }],
        ],
    },
    progressNotes: {
        allowed: [['a note', instructor, { body: buildText(500), milestone: buildText(40) }]],
        denied: [
            ['a parent as the author', parent, {}],
            ['a false authorName', instructor, { authorName: operator.name }],
            ['a child in another academy', instructor, { studentId: foreignChild.id }],
            ['a blank body', instructor, { body: ' ' }],
            ['an oversized body', instructor, { body: buildText(501) }],
            ['an oversized milestone', instructor, { milestone: buildText(41) }],
        ],
    },
    announcements: {
        allowed: [
            ['the academy', operator, { title: buildText(60), body: buildText(2000) }],
            ['a program', operator, { audience: 'program', audienceId: 'Piano' }],
            ['any class, for an operator', operator, addressClass(instructorClass)],
        ],
        denied: [
            ['a parent as the author', parent, addressClass(instructorClass)],
            ['the academy, for an instructor', instructor, {}],
            [
                'a program, for an instructor',
                instructor,
                { audience: 'program', audienceId: 'Art' },
            ],
            ['the class of another instructor', instructor, addressClass(operatorClass)],
            ['a class in another academy', operator, addressClass(foreignClass)],
            ['an unknown program', operator, { audience: 'program', audienceId: 'Chess' }],
            ['an oversized title', operator, { title: buildText(61) }],
            ['an oversized body', operator, { body: buildText(2001) }],
        ],
    },
};

for (const [collection, { allowed, denied }] of Object.entries(CREATES)) {
    const [[, owner]] = allowed;
    const commonDenials = [
        ['a false authorId', owner, { authorId: 'other' }],
        ['an id that differs from the path', owner, { id: 'other' }],
        ['an unknown field', owner, { isPinned: true }],
        ['a createdAt that is not an instant', owner, { createdAt: 'today' }],
    ];

    for (const [description, author, overrides] of allowed) {
        test(`${collection}: allows ${description}`, () =>
            assertSucceeds(createDocument(collection, author, overrides)));
    }

    for (const [description, author, overrides] of [...denied, ...commonDenials]) {
        test(`${collection}: denies ${description}`, () =>
            assertFails(createDocument(collection, author, overrides)));
    }

    test(`${collection}: allows a retried create`, async () => {
        const { id } = await createDocument(collection, owner);

        await assertSucceeds(createDocument(collection, owner, {}, id));
    });
}

for (const [description, changes] of [
    ['extends the report', { endDate: getDate(9) }],
    ['ends the report before its start', { endDate: getDate(-1) }],
    ['changes the child', { studentId: otherChild.id }],
]) {
    test(`absenceReports: denies an update that ${description}`, async () => {
        const reference = await createDocument('absenceReports', parent);

        await assertFails(reference.update(changes));
    });
}
