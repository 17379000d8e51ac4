import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildShuttleRoute, TUESDAY } from '@madang/domain/test/builders';
import map from 'lodash/map.js';
import times from 'lodash/times.js';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

const ROW = {
    name: 'Doyun Kim',
    birthDate: '2018-05-14',
    parentName: 'Eunji Seo',
    parentPhone: '01000000117',
};
const SIBLING_ROW = { ...ROW, name: 'Sua Kim' };

const importRows = (academy, rows) => academy.callAsOperator('importStudents', { rows });

const countStudents = async (academy) => (await academy.listDocuments('students')).length;

const listInviteSizes = async (academy) =>
    map(await academy.listDocuments('invites'), 'studentIds.length').sort();

test('stores a student with their contact, class and stop', async () => {
    const academy = await createTestAcademy();
    const { id: classId } = await academy.addClassSession({ title: 'Piano A' });
    const { stops } = await academy.addDocument('shuttleRoutes', buildShuttleRoute());

    await importRows(academy, [{ ...ROW, classes: 'Piano A', stop: stops[1].label }]);

    const [student] = await academy.listDocuments('students');
    assertFields(student, {
        name: 'Doyun Kim',
        contacts: [{ name: 'Eunji Seo', phone: '01000000117', guardianId: null }],
        enrollments: [{ classId, startDate: TUESDAY, endDate: null }],
        shuttleStopId: stops[1].id,
    });
});

test('stores a fee as a tuition plan', async () => {
    const academy = await createTestAcademy();

    await importRows(academy, [{ ...ROW, monthlyFeeKrw: 150_000, billingDay: 10 }]);

    const [{ id }] = await academy.listDocuments('students');
    assertFields(await readDocument('tuitionPlans', id), {
        monthlyFeeKrw: 150_000,
        billingDay: 10,
    });
});

test('grants no access to a member who has the guardian name and phone', async () => {
    const academy = await createTestAcademy();
    const { name: parentName, phone: parentPhone } = academy.parent;

    await importRows(academy, [{ ...ROW, parentName, parentPhone }]);

    assert.deepEqual(map(await academy.listDocuments('students'), 'guardianIds'), [[]]);
});

test('skips the students of an earlier import', async () => {
    const academy = await createTestAcademy();
    await importRows(academy, [ROW]);

    assert.deepEqual(await importRows(academy, [ROW, SIBLING_ROW]), { createdCount: 1 });
    assert.equal(await countStudents(academy), 2);
});

test('stores a student once when two imports run concurrently', async () => {
    const academy = await createTestAcademy();

    await Promise.all(times(2, () => importRows(academy, [ROW])));

    assert.equal(await countStudents(academy), 1);
});

for (const [overrides, errorCode] of [
    [{ parentPhone: '010-000' }, 'invalidPhone'],
    [{ birthDate: '2099-01-01' }, 'birthDateNotPast'],
    [{ classes: 'Violin' }, 'unknownClass'],
    [{ classes: 'Piano A' }, 'classFull'],
]) {
    test(`stores nothing when a row is refused with ${errorCode}`, async () => {
        const academy = await createTestAcademy();
        await academy.addClassSession({ title: 'Piano A', capacity: 1 });
        const rows = [
            { ...ROW, classes: 'Piano A' },
            { ...SIBLING_ROW, ...overrides },
        ];

        await assertRefusal(importRows(academy, rows), errorCode);
        assert.equal(await countStudents(academy), 0);
    });
}

test('creates one invite for each family, however often it is called', async () => {
    const academy = await createTestAcademy();
    await importRows(academy, [
        ROW,
        SIBLING_ROW,
        { ...ROW, name: 'Jiho Park', parentName: 'Hyunwoo Park' },
    ]);

    await academy.callAsOperator('createFamilyInvites');
    await academy.callAsOperator('createFamilyInvites');

    assert.deepEqual(await listInviteSizes(academy), [1, 2]);
});

test('covers a later sibling with a new invite, and leaves the earlier one unchanged', async () => {
    const academy = await createTestAcademy();

    for (const row of [ROW, SIBLING_ROW]) {
        await importRows(academy, [row]);
        await academy.callAsOperator('createFamilyInvites');
    }

    assert.deepEqual(await listInviteSizes(academy), [1, 2]);
});
