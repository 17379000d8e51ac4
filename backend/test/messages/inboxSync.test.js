import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import {
    buildAbsenceReport,
    buildAnnouncement,
    buildAttendanceRow,
    buildProgressNote,
} from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { db } from '../support/backend.js';

const TRIGGERS = {
    absenceReports: 'syncAbsenceReport',
    announcements: 'syncAnnouncement',
    progressNotes: 'syncProgressNote',
};

let academy;
let piano;
let student;

beforeEach(async () => {
    academy = await createTestAcademy();
    piano = await academy.addClassSession({ program: 'Piano' });
    student = await academy.addStudent({ classIds: [piano.id] });
});

/** Stores `fields` as a client does, and delivers the event. */
const createDocument = async (collection, fields) => {
    const after = await academy.addDocument(collection, fields);
    await academy.deliverChange(TRIGGERS[collection], { after });
    return after;
};
const reportAbsence = (overrides) =>
    createDocument('absenceReports', buildAbsenceReport({ studentId: student.id, ...overrides }));
const addParentInNewClass = async (program) => {
    const parent = await academy.addMember();
    const { id } = await academy.addClassSession({ program });
    await academy.addStudent({ classIds: [id], guardianIds: [parent.authUserId] });
    return parent;
};

for (const [kind, expectedTitle] of [
    ['absent', 'Doyun Kim will be absent'],
    ['notRiding', 'Doyun Kim is not riding the shuttle'],
]) {
    test(`notifies the instructor of a report of the kind ${kind}`, async () => {
        await reportAbsence({ kind, reason: 'Fever' });

        assert.deepEqual(await academy.listInbox(academy.instructor, 'title'), [expectedTitle]);
        assert.deepEqual(await academy.listInbox(academy.instructor, 'body'), ['Mar 9 · Fever']);
    });
}

test('does not notify an instructor whose class is outside the reported dates', async () => {
    await reportAbsence({ startDate: '2027-03-10', endDate: '2027-03-15' });

    assert.deepEqual(await academy.listInbox(academy.instructor), []);
});

test('does not notify the instructor of a class that the child has left by then', async () => {
    const date = '2027-03-16';
    await academy.callAsOperator('saveStudent', {
        student: { ...student, classIds: [] },
        effectiveDate: date,
    });

    await reportAbsence({ startDate: date, endDate: date });

    assert.deepEqual(await academy.listInbox(academy.instructor), []);
});

test('notifies the instructor of a booked make-up', async () => {
    const { operator } = academy;
    const classSession = await academy.addClassSession({ instructorId: operator.authUserId });
    const booking = buildAttendanceRow({ classSession, student, makeUpForId: 'absence' });
    await academy.addDocument('attendance', booking);

    await reportAbsence();

    assert.deepEqual(await academy.listInbox(operator), ['absenceReported']);
});

for (const [audience, expectedCounts] of [
    ['academy', { sameClass: 1, sameProgram: 1, otherProgram: 1 }],
    ['program', { sameClass: 1, sameProgram: 1, otherProgram: 0 }],
    ['class', { sameClass: 1, sameProgram: 0, otherProgram: 0 }],
]) {
    test(`copies an announcement to the families of the ${audience}`, async () => {
        const pianoParent = await addParentInNewClass('Piano');
        const artParent = await addParentInNewClass('Art');
        const audienceId = { academy: null, program: 'Piano', class: piano.id }[audience];

        await createDocument('announcements', buildAnnouncement({ audience, audienceId }));

        const counts = {
            sameClass: (await academy.listInbox(academy.parent)).length,
            sameProgram: (await academy.listInbox(pianoParent)).length,
            otherProgram: (await academy.listInbox(artParent)).length,
        };
        assert.deepEqual(counts, expectedCounts);
    });
}

test('counts a family as one reader when both of its guardians have read', async () => {
    const guardians = [academy.parent, await academy.addMember()];
    await academy.addStudent({ guardianIds: guardians.map(({ authUserId }) => authUserId) });
    await addParentInNewClass('Art');
    const { id } = await createDocument('announcements', buildAnnouncement());

    for (const guardian of guardians) {
        await academy.callAs(guardian, 'recordAnnouncementRead', { announcementId: id });
    }

    const [{ familyCount, readFamilyIds }] = await academy.listDocuments('announcementReceipts');
    assert.deepEqual(
        { familyCount, readCount: readFamilyIds.length },
        { familyCount: 2, readCount: 1 },
    );
});

test('notifies the guardians once of a redelivered progress note', async () => {
    const note = buildProgressNote({ studentId: student.id, milestone: 'Book 2' });

    await createDocument('progressNotes', note);
    await createDocument('progressNotes', note);

    assert.deepEqual(await academy.listInbox(academy.parent, 'title'), ['Doyun: Book 2']);
});

test('leaves no copy of a deleted document, even when its creation is delivered last', async () => {
    const announcement = await createDocument('announcements', buildAnnouncement());
    await db.doc(`announcements/${announcement.id}`).delete();

    for (const change of [{ before: announcement }, { after: announcement }]) {
        await academy.deliverChange('syncAnnouncement', change);

        assert.deepEqual(await academy.listInbox(academy.parent), []);
    }
});
