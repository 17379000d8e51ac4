import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildInvite, buildNotification } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

const changeRole = (academy, { authUserId }, role) =>
    academy.callAsOperator('changeStaffRole', { authUserId, role });

const demoteMember = (academy, member) => changeRole(academy, member, 'instructor');

const removeMember = (academy, { authUserId }, successor) =>
    academy.callAsOperator('removeStaffMember', { authUserId, successorId: successor?.authUserId });

const addInvite = (academy, creator) =>
    academy.addDocument('invites', buildInvite({ createdBy: creator.authUserId }));

const readInviteStatus = async ({ id }) => (await readDocument('invites', id)).status;

test('promotes an instructor', async () => {
    const academy = await createTestAcademy();

    await changeRole(academy, academy.instructor, 'operator');

    assertFields(await readDocument('members', academy.instructor.id), { role: 'operator' });
});

test('refuses to promote a parent', async () => {
    const academy = await createTestAcademy();

    await assertRefusal(changeRole(academy, academy.parent, 'operator'), 'notStaff');
});

test('revokes no invite when a promotion is retried', async () => {
    const academy = await createTestAcademy();
    const invite = await addInvite(academy, academy.instructor);

    await changeRole(academy, academy.instructor, 'operator');
    await changeRole(academy, academy.instructor, 'operator');

    assert.equal(await readInviteStatus(invite), 'open');
});

for (const [description, applyChange] of [
    ['demotion', demoteMember],
    ['removal', removeMember],
]) {
    test(`ends an operator's access on ${description}`, async () => {
        const academy = await createTestAcademy();
        const member = await academy.addMember({ role: 'operator' });

        await applyChange(academy, member);

        await assertRefusal(academy.callAs(member, 'createFamilyInvites'), 'permissionDenied');
    });

    test(`revokes the invites that an operator could read on ${description}`, async () => {
        const academy = await createTestAcademy();
        const invite = await addInvite(academy, academy.operator);

        await applyChange(academy, await academy.addMember({ role: 'operator' }));

        assert.equal(await readInviteStatus(invite), 'revoked');
    });

    test(`refuses the ${description} of the last operator`, async () => {
        const academy = await createTestAcademy();

        await assertRefusal(applyChange(academy, academy.operator), 'lastOperator');
    });
}

test('keeps an operator when both are demoted concurrently', async () => {
    const academy = await createTestAcademy();
    const operators = [academy.operator, await academy.addMember({ role: 'operator' })];

    await Promise.allSettled(operators.map((member) => demoteMember(academy, member)));

    const members = await academy.listDocuments('members');
    assert.equal(members.filter(({ role }) => role === 'operator').length, 1);
});

test('revokes only the invites that a removed instructor made', async () => {
    const academy = await createTestAcademy();
    const ownInvite = await addInvite(academy, academy.instructor);
    const otherInvite = await addInvite(academy, academy.operator);

    await removeMember(academy, academy.instructor);

    assert.equal(await readInviteStatus(ownInvite), 'revoked');
    assert.equal(await readInviteStatus(otherInvite), 'open');
});

test('deletes the membership and the inbox of a removed member', async () => {
    const academy = await createTestAcademy();
    const { instructor } = academy;
    await academy.addDocument(
        'notifications',
        buildNotification({ recipientId: instructor.authUserId }),
    );

    await removeMember(academy, instructor);

    assert.equal(await readDocument('members', instructor.id), undefined);
    assert.deepEqual(await academy.listInbox(instructor), []);
});

test('keeps a removed member who is a guardian as a parent', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent({ guardianIds: [academy.instructor.authUserId] });

    await removeMember(academy, academy.instructor);

    assertFields(await readDocument('members', academy.instructor.id), { role: 'parent' });
});

test('reassigns the classes of a removed member to the successor', async () => {
    const academy = await createTestAcademy();
    const { id } = await academy.addClassSession();

    await removeMember(academy, academy.instructor, academy.operator);

    assertFields(await readDocument('classSessions', id), {
        instructorId: academy.operator.authUserId,
        instructorName: academy.operator.name,
    });
});

for (const [successorName, errorCode] of [
    [undefined, 'successorRequired'],
    ['instructor', 'successorRequired'],
    ['parent', 'notStaff'],
]) {
    test(`refuses to remove an instructor who has a class with successor=${successorName}`, async () => {
        const academy = await createTestAcademy();
        await academy.addClassSession();

        await assertRefusal(
            removeMember(academy, academy.instructor, academy[successorName]),
            errorCode,
        );
    });
}

test('refuses a successor who teaches at the same time, and names their class', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession();
    await academy.addClassSession({ title: 'Art B', instructorId: academy.operator.authUserId });

    const removal = removeMember(academy, academy.instructor, academy.operator);

    await assertRefusal(removal, 'classConflict', { title: 'Art B' });
});
