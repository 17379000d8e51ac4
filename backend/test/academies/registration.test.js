import assert from 'node:assert/strict';
import { test } from 'node:test';

import { generateId } from '@madang/domain/ids';

import { createTestAcademy, createUser } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { createTestBackend, readDocument } from '../support/backend.js';

const { callFunction } = createTestBackend();
const founder = createUser();

const registerAcademy = (user, overrides) =>
    callFunction(user, 'registerAcademy', {
        id: generateId(),
        name: 'Saebom Art',
        programs: ['Art', 'Clay'],
        operatorName: 'Jiwoo Han',
        operatorPhone: '010-0000-0150',
        ...overrides,
    });

test('makes the caller the operator of the new academy', async () => {
    const { academyId } = await registerAcademy(founder);

    const member = await readDocument('members', `${academyId}_${founder.authUserId}`);
    assertFields(member, { role: 'operator', name: 'Jiwoo Han', phone: '01000000150' });
});

test('reveals only the name and programs for a joinCode, typed in lower case', async () => {
    const joinCode = (await registerAcademy(founder)).joinCode.toLowerCase();

    const academy = await callFunction(null, 'getAcademyByJoinCode', { joinCode });

    assert.deepEqual(academy, { name: 'Saebom Art', programs: ['Art', 'Clay'] });
});

test('refuses an unknown joinCode', () =>
    assertRefusal(
        callFunction(null, 'getAcademyByJoinCode', { joinCode: '000000' }),
        'unknownJoinCode',
    ));

test('returns the first result to a retry', async () => {
    const result = await registerAcademy(founder);

    assert.deepEqual(await registerAcademy(founder, { id: result.academyId }), result);
});

for (const [difference, user, overrides] of [
    ['caller', createUser(), {}],
    ['input', founder, { name: 'Saebom Music' }],
]) {
    test(`refuses a used id with a different ${difference}`, async () => {
        const { academyId: id } = await registerAcademy(founder);

        await assertRefusal(registerAcademy(user, { id, ...overrides }), 'idConflict');
    });
}

test('refuses the id of an academy that has no idempotency key', async () => {
    const { id } = await createTestAcademy();

    await assertRefusal(registerAcademy(founder, { id }), 'idConflict');
});
