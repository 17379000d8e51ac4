import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS } from '@madang/domain/dates';
import pickBy from 'lodash/pickBy.js';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { auth, db, failBulkWrite, readDocument } from '../support/backend.js';
import { captureLogs } from '../support/logs.js';
import { createFamilyHistory, createStaffHistory } from './histories.js';

let academy;

beforeEach(async () => {
    academy = await createTestAcademy();
});

/** Returns, by path, each document of any collection and each Auth user that holds one of `texts`. */
const scanProject = async (texts) => {
    const snapshots = await Promise.all((await db.listCollections()).map((query) => query.get()));
    const { users } = await auth.listUsers();
    const recordsByPath = Object.fromEntries([
        ...snapshots
            .flatMap(({ docs }) => docs)
            .map((document) => [document.ref.path, document.data()]),
        ...users.map((user) => [`auth/${user.uid}`, user.toJSON()]),
    ]);
    return pickBy(recordsByPath, (record) =>
        texts.some((text) => JSON.stringify(record).includes(text)),
    );
};
const findCollections = async (texts) => {
    const paths = Object.keys(await scanProject(texts));
    return [...new Set(paths.map((path) => path.split('/')[0]))].sort();
};
const listFamilyTexts = ({ details, childName }) => [...Object.values(details), childName];

const makeRequestDue = async (user, input) => {
    await academy.callFunction(user, 'requestDeletion', input);
    academy.clock.advanceTime(7 * DAY_MS);
};
const runErasureJob = () => academy.functions.eraseExpiredData.run();
const eraseUser = async (user, input) => {
    await makeRequestDue(user, input);
    await runErasureJob();
};
const closeAcademy = () =>
    eraseUser(academy.operator, { closures: [{ academyId: academy.id, typedName: academy.name }] });

test('leaves no detail of a family in any collection or in Auth', async () => {
    const family = await createFamilyHistory(academy);
    assert.deepEqual(await findCollections(listFamilyTexts(family)), [
        'absenceReports',
        'applicationStatuses',
        'applications',
        'attendance',
        'auditLogs',
        'auth',
        'invites',
        'invoices',
        'members',
        'notifications',
        'progressNotes',
        'rideEvents',
        'students',
        'tuitionPlans',
    ]);

    await eraseUser(family, { includesChildren: true });

    assert.deepEqual(await scanProject(listFamilyTexts(family)), {});
    assert.deepEqual(await findCollections([family.studentId, family.authUserId]), ['auditLogs']);
});

test('leaves the data of a second family unchanged', async () => {
    const family = await createFamilyHistory(academy);
    const second = await createFamilyHistory(academy);
    const texts = [...listFamilyTexts(second), second.studentId, second.authUserId];
    const expectedRecords = await scanProject(texts);

    await eraseUser(family, { includesChildren: true });

    assert.deepEqual(await scanProject(texts), expectedRecords);
});

test('keeps the amounts of the invoices of an erased family', async () => {
    const family = await createFamilyHistory(academy);
    const [invoice] = await academy.listDocuments('invoices');

    await eraseUser(family, { includesChildren: true });

    assert.deepEqual(await academy.listDocuments('invoices'), [
        { ...invoice, studentId: null, studentName: null, memo: '' },
    ]);
});

test('erases the details of a parent, and keeps the child, for an account-only request', async () => {
    const family = await createFamilyHistory(academy);

    await eraseUser(family, { includesChildren: false });

    assert.deepEqual(await scanProject(Object.values(family.details)), {});
    assertFields(await readDocument('students', family.studentId), { status: 'active' });
});

test('keeps a child who has another guardian', async () => {
    const { authUserId } = await academy.addMember();
    const child = await academy.addStudent({
        guardianIds: [academy.parent.authUserId, authUserId],
    });

    await eraseUser(academy.parent, { includesChildren: true });

    assertFields(await readDocument('students', child.id), { guardianIds: [authUserId] });
});

test('leaves no detail of a staff member in any collection or in Auth', async () => {
    const instructor = await createStaffHistory(academy);
    const texts = Object.values(instructor.details);
    assert.deepEqual(await findCollections(texts), [
        'auth',
        'classSessions',
        'invites',
        'members',
        'progressNotes',
        'shuttleRuns',
    ]);

    await eraseUser(instructor);

    assert.deepEqual(await scanProject(texts), {});
});

test('assigns the classes of an erased instructor to an operator', async () => {
    const { id } = await academy.addClassSession();

    await eraseUser(academy.instructor);

    const { authUserId: instructorId, name: instructorName } = academy.operator;
    assertFields(await readDocument('classSessions', id), { instructorId, instructorName });
});

for (const callIndex of [0, 4, 8, 12]) {
    test(`completes an erasure that was interrupted at bulk write ${callIndex}`, async (testContext) => {
        const family = await createFamilyHistory(academy);
        await makeRequestDue(family, { includesChildren: true });
        captureLogs(testContext);
        failBulkWrite(testContext, callIndex);
        await assert.rejects(runErasureJob());
        assert.ok(await readDocument('deletionRequests', family.authUserId));

        await runErasureJob();

        assert.deepEqual(await scanProject(listFamilyTexts(family)), {});
    });
}

test('keeps only the anonymized financial records of a closed academy', async () => {
    const family = await createFamilyHistory(academy);

    await closeAcademy();

    assert.deepEqual(await findCollections([academy.id]), [
        'auditLogs',
        'invoices',
        'receiptCounters',
    ]);
    assert.deepEqual(await findCollections(listFamilyTexts(family)), ['auth']);
});

test('refuses to register the id of a closed academy, which would expose its records', async () => {
    const { id, name, programs, parent } = academy;
    const input = { id, name, programs, operatorName: parent.name, operatorPhone: parent.phone };

    await closeAcademy();

    await assertRefusal(academy.callFunction(parent, 'registerAcademy', input), 'idConflict');
});
