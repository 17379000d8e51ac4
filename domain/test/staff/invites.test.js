import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listExposedInvites } from '../../src/staff/invites.js';
import { buildInvite, buildMember } from '../support/builders.js';

const invites = [buildInvite({ createdBy: 'member' }), buildInvite({ createdBy: 'other' })];

test('exposes every invite to an operator', () => {
    const member = buildMember({ authUserId: 'member', role: 'operator' });

    assert.deepEqual(listExposedInvites(member, invites), invites);
});

test('exposes only their own invites to an instructor', () => {
    const member = buildMember({ authUserId: 'member', role: 'instructor' });

    assert.deepEqual(listExposedInvites(member, invites), [invites[0]]);
});
