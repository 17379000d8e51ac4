import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';

import { createTestAcademy, createUser } from '../support/academy.js';
import { assertFields, assertRefusal, getOutcome } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

const PROFILE = { name: 'Junho Kim', phone: '01000000160' };

let academy;
let user;

beforeEach(async () => {
    academy = await createTestAcademy();
    user = createUser();
});

const createInvite = async (fields, member = academy.operator) => {
    const id = generateId();
    return { id, ...(await academy.callAs(member, 'createInvite', { id, ...fields })) };
};
const redeemInvite = ({ inviteCode }, caller = user) =>
    academy.callFunction(caller, 'redeemInvite', { inviteCode, ...PROFILE });
const readMember = ({ authUserId }) => readDocument('members', `${academy.id}_${authUserId}`);

test('gives the role of the invite to the user who redeems it', async () => {
    const result = await redeemInvite(await createInvite({ role: 'instructor' }));

    assert.deepEqual(result, { academyId: academy.id });
    assertFields(await readMember(user), { role: 'instructor', ...PROFILE });
});

test('links a guardian to each sibling of one invite', async () => {
    const first = await academy.addStudent({ guardianIds: [] });
    const second = await academy.addStudent({ guardianIds: [] });

    await redeemInvite(await createInvite({ role: 'parent', studentIds: [first.id, second.id] }));

    assertFields(await readDocument('students', first.id), { guardianIds: [user.authUserId] });
    assertFields(await readDocument('students', second.id), { guardianIds: [user.authUserId] });
});

test('keeps the role and profile of a staff member who becomes a guardian', async () => {
    const studentIds = [(await academy.addStudent()).id];

    await redeemInvite(await createInvite({ role: 'parent', studentIds }), academy.instructor);

    assert.deepEqual(await readMember(academy.instructor), academy.instructor);
});

test('notifies the operator once when a second guardian joins and retries', async () => {
    const studentIds = [(await academy.addStudent({ name: 'Doyun Kim' })).id];
    const invite = await createInvite({ role: 'parent', studentIds }, academy.parent);

    await redeemInvite(invite);
    await redeemInvite(invite);

    assert.deepEqual(await academy.listInbox(academy.operator, 'body'), [
        'Junho Kim now follows Doyun Kim in the app.',
    ]);
});

for (const role of ['parent', 'instructor']) {
    test(`refuses a staff invite from the role ${role}`, () =>
        assertRefusal(createInvite({ role: 'instructor' }, academy[role]), 'permissionDenied'));
}

test('admits one of two users who redeem an invite concurrently', async () => {
    const invite = await createInvite({ role: 'instructor' });

    const outcomes = await Promise.all(
        [user, createUser()].map((caller) => getOutcome(redeemInvite(invite, caller))),
    );

    assert.deepEqual(outcomes.sort(), ['inviteRedeemed', 'succeeded']);
});

for (const [age, ageMs, expectedOutcome] of [
    ['just under 14 days', 14 * DAY_MS - 1, 'succeeded'],
    ['14 days', 14 * DAY_MS, 'inviteExpired'],
]) {
    test(`has the outcome ${expectedOutcome} for an invite aged ${age}`, async () => {
        const invite = await createInvite({ role: 'instructor' });

        academy.clock.advanceTime(ageMs);

        assert.equal(await getOutcome(redeemInvite(invite)), expectedOutcome);
    });
}

test('refuses a revoked invite', async () => {
    const invite = await createInvite({ role: 'instructor' });

    await academy.callAsOperator('revokeInvite', { inviteId: invite.id });

    await assertRefusal(redeemInvite(invite), 'inviteRevoked');
});

test('refuses the public joinCode as an inviteCode', () =>
    assertRefusal(redeemInvite({ inviteCode: academy.joinCode }), 'invalidInviteCode'));
