import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import { DAY_MS, getCurrentInstant, toInstant } from '@madang/domain/dates';
import { buildApplication, buildInvite, buildNotification } from '@madang/domain/test/builders';

import { deleteMatchingDocuments } from '../../src/core/bulkWrites.js';
import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { auth, db, readDocument } from '../support/backend.js';
import { captureLogs } from '../support/logs.js';

let academy;

beforeEach(async () => {
    academy = await createTestAcademy();
});

afterEach(() => deleteMatchingDocuments(db.collection('deletionRequests')));

const requestDeletion = (user, input) => academy.callFunction(user, 'requestDeletion', input);
const readMember = ({ id }) => readDocument('members', id);
const runJobAfter = (durationMs) => {
    academy.clock.advanceTime(durationMs);
    return academy.functions.eraseExpiredData.run();
};

test('stores the time of a request on the member', async () => {
    await requestDeletion(academy.parent);

    const deletionRequestedAt = getCurrentInstant(academy.clock);
    assertFields(await readMember(academy.parent), { deletionRequestedAt });
});

test('notifies the operator of a request', async () => {
    await requestDeletion(academy.parent);

    assert.deepEqual(await academy.listInbox(academy.operator), ['deletionRequested']);
});

test('erases 7 days after the request, and no earlier', async () => {
    await requestDeletion(academy.parent);
    await runJobAfter(7 * DAY_MS - 1);
    assert.ok(await readMember(academy.parent));

    await runJobAfter(1);

    assert.equal(await readMember(academy.parent), undefined);
});

test('erases nothing after a request is cancelled', async () => {
    await requestDeletion(academy.parent);

    await academy.callFunction(academy.parent, 'cancelDeletion');
    await runJobAfter(7 * DAY_MS);

    assert.deepEqual(await readMember(academy.parent), academy.parent);
});

test('erases a user who has no membership', async () => {
    const { uid } = await auth.createUser({});
    await requestDeletion({ authUserId: uid });

    await runJobAfter(7 * DAY_MS);

    await assert.rejects(auth.getUser(uid), { code: 'auth/user-not-found' });
});

test('keeps the Auth user while a membership that is newer than the request remains', async () => {
    const { uid } = await auth.createUser({ uid: academy.parent.authUserId });
    await requestDeletion(academy.parent);
    const newMember = await (await createTestAcademy()).addMember({ authUserId: uid });

    await runJobAfter(7 * DAY_MS);

    assert.equal(await readMember(academy.parent), undefined);
    assert.deepEqual(await readMember(newMember), newMember);
    await assert.doesNotReject(auth.getUser(uid));
});

test('erases the other accounts when one fails because its child is on a run', async (testContext) => {
    captureLogs(testContext);
    const run = await academy.addShuttleRun();
    await academy.addRideEvent({ run, student: await academy.addStudent() });
    await requestDeletion(academy.parent, { includesChildren: true });
    academy.clock.advanceTime(1);
    await requestDeletion(academy.instructor);

    await assert.rejects(runJobAfter(7 * DAY_MS));

    assert.ok(await readMember(academy.parent));
    assert.equal(await readMember(academy.instructor), undefined);
});

test('requires the last operator to type the name of the academy', async () => {
    const closures = [{ academyId: academy.id, typedName: 'Another name' }];

    await assertRefusal(requestDeletion(academy.operator), 'closureNotConfirmed');
    await assertRefusal(requestDeletion(academy.operator, { closures }), 'closureNotConfirmed');
});

test('counts an operator as the last once the other has requested deletion', async () => {
    const { id, name, callAsOperator } = academy;
    const otherOperator = await academy.addMember({ role: 'operator' });
    assert.deepEqual(await callAsOperator('listAcademiesToClose'), { academies: [] });

    await requestDeletion(otherOperator);

    assert.deepEqual(await callAsOperator('listAcademiesToClose'), { academies: [{ id, name }] });
});

test('keeps an academy that was handed over after its closure was confirmed', async () => {
    const closures = [{ academyId: academy.id, typedName: academy.name }];
    await requestDeletion(academy.operator, { closures });
    await academy.addMember({ role: 'operator' });

    await runJobAfter(7 * DAY_MS);

    assert.equal(await readMember(academy.operator), undefined);
    assert.ok(await readDocument('academies', academy.id));
});

for (const [collection, retentionDays, buildDocument] of [
    ['invites', 0, (expiresAt) => buildInvite({ expiresAt })],
    ['notifications', 90, (createdAt) => buildNotification({ createdAt })],
    ['applications', 90, (updatedAt) => buildApplication({ status: 'rejected', updatedAt })],
]) {
    test(`deletes ${collection} at the end of their retention period`, async () => {
        const cutoffMs = academy.clock.now() - retentionDays * DAY_MS;
        await academy.addDocument(collection, buildDocument(toInstant(cutoffMs)));
        const kept = await academy.addDocument(collection, buildDocument(toInstant(cutoffMs + 1)));

        await runJobAfter(0);

        assert.deepEqual(await academy.listDocuments(collection), [kept]);
    });
}

test('keeps an old application that was not rejected', async () => {
    const approved = await academy.addDocument(
        'applications',
        buildApplication({ status: 'approved' }),
    );

    await runJobAfter(365 * DAY_MS);

    assert.deepEqual(await academy.listDocuments('applications'), [approved]);
});
