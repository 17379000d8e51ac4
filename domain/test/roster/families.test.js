import assert from 'node:assert/strict';
import { test } from 'node:test';

import times from 'lodash/times.js';

import { listUnjoinedFamilies } from '../../src/roster/families.js';
import { buildInvite, buildStudent } from '../support/builders.js';

const INSTANT = '2027-03-09T06:00:00.000Z';

const buildChild = (contactOverrides) =>
    buildStudent({
        contacts: [
            { name: 'Eunji Seo', phone: '01000000117', guardianId: null, ...contactOverrides },
        ],
    });

const listFamilySizes = (students) =>
    listUnjoinedFamilies({ students, invites: [] }, INSTANT).map(
        (family) => family.students.length,
    );

const findInvite = (student, invite) =>
    listUnjoinedFamilies({ students: [student], invites: [invite] }, INSTANT)[0].invite;

test('groups children whose guardian has the same name and phone', () => {
    assert.deepEqual(listFamilySizes([buildChild(), buildChild()]), [2]);
});

test('separates children whose guardians share only a phone', () => {
    assert.deepEqual(listFamilySizes([buildChild(), buildChild({ name: 'Junho Kim' })]), [1, 1]);
});

test('separates children whose guardians share only a name', () => {
    assert.deepEqual(listFamilySizes([buildChild(), buildChild({ phone: '01000000128' })]), [1, 1]);
});

test('separates children who have no contact', () => {
    assert.deepEqual(listFamilySizes([buildStudent(), buildStudent()]), [1, 1]);
});

test('splits a family that is too large for one invite', () => {
    assert.deepEqual(listFamilySizes(times(11, () => buildChild())), [10, 1]);
});

test('omits joined and withdrawn students', () => {
    const students = [
        buildStudent({ guardianIds: ['parent'] }),
        buildStudent({ status: 'withdrawn' }),
    ];

    assert.deepEqual(listFamilySizes(students), []);
});

test('finds the open invite of a family', () => {
    const child = buildChild();
    const invite = buildInvite({ studentIds: [child.id] });

    assert.equal(findInvite(child, invite), invite);
});

test('ignores an expired invite', () => {
    const child = buildChild();

    assert.equal(
        findInvite(child, buildInvite({ studentIds: [child.id], expiresAt: INSTANT })),
        null,
    );
});

test('ignores an invite that also covers a child of another family', () => {
    const child = buildChild();

    assert.equal(findInvite(child, buildInvite({ studentIds: [child.id, 'other'] })), null);
});
