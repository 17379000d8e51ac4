import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE_MS } from '@madang/domain/dates';
import { buildApplicationForm } from '@madang/domain/test/builders';

import { updateMatchingDocuments } from '../../src/core/bulkWrites.js';
import { createUser } from '../support/academy.js';
import { getOutcome } from '../support/assertions.js';
import { createTestBackend, db } from '../support/backend.js';

/** A valid input for each limited callable, with codes that do not exist. */
const INPUT = {
    id: 'application',
    joinCode: '000000',
    hasConsent: true,
    application: buildApplicationForm(),
    inviteCode: '000000000000',
    name: 'Junho Kim',
    phone: '01000000160',
};

const { callFunction, clock } = createTestBackend();

const isCallLimited = async (name, forwardedFor) => {
    const call = callFunction(createUser(), name, INPUT, { 'x-forwarded-for': forwardedFor });
    return (await getOutcome(call)) === 'tooManyRequests';
};

/** Makes one call, which creates the counter of `address`, and raises it to `callCount`. */
const simulateCalls = async (name, address, callCount) => {
    await isCallLimited(name, address);
    await updateMatchingDocuments(db.collection('rateLimits'), { callCount });
};

for (const [name, maxCallCount] of [
    ['getAcademyByJoinCode', 600],
    ['submitApplication', 200],
    ['redeemInvite', 300],
]) {
    test(`limits ${name} to ${maxCallCount} calls from one address`, async () => {
        await simulateCalls(name, '192.0.2.1', maxCallCount - 1);

        assert.equal(await isCallLimited(name, '192.0.2.1'), false);
        assert.equal(await isCallLimited(name, '192.0.2.1'), true);
    });
}

test('counts by the last forwarded address, which a client cannot set', async () => {
    await simulateCalls('redeemInvite', '192.0.2.2', 300);

    assert.equal(await isCallLimited('redeemInvite', '192.0.2.3, 192.0.2.2'), true);
    assert.equal(await isCallLimited('redeemInvite', '192.0.2.2, 192.0.2.3'), false);
});

test('resets the count after 10 minutes', async () => {
    await simulateCalls('redeemInvite', '192.0.2.4', 300);

    clock.advanceTime(10 * MINUTE_MS);

    assert.equal(await isCallLimited('redeemInvite', '192.0.2.4'), false);
});
