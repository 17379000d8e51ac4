import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS } from '@madang/domain/dates';
import { buildCancellation, TUESDAY } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

let academy;
let classId;
let otherParent;

beforeEach(async () => {
    academy = await createTestAcademy();
    classId = (await academy.addClassSession()).id;
    otherParent = await academy.addMember();
    await academy.addStudent({ classIds: [classId] });
    await academy.addStudent({ guardianIds: [otherParent.authUserId] });
});

const createCancellation = async (member, overrides) => {
    const cancellation = buildCancellation(overrides);
    await academy.callAs(member, 'createCancellation', { cancellation });
    return cancellation.id;
};

test('notifies every family when the academy closes', async () => {
    await createCancellation(academy.operator, { startDate: TUESDAY, endDate: '2027-03-12' });

    const expectedTitles = ['The academy is closed Mar 9 – Mar 12'];
    assert.deepEqual(await academy.listInbox(academy.parent, 'title'), expectedTitles);
    assert.deepEqual(await academy.listInbox(otherParent, 'title'), expectedTitles);
});

test('notifies only the families of a cancelled class', async () => {
    await createCancellation(academy.instructor, { classId });

    assert.deepEqual(await academy.listInbox(academy.parent), ['classCancelled']);
    assert.deepEqual(await academy.listInbox(otherParent), []);
});

test('expects nobody on a closed day', async () => {
    await createCancellation(academy.operator);

    await academy.callAsOperator('generateAttendanceRows', { date: TUESDAY });

    assert.deepEqual(await academy.listDocuments('attendance'), []);
});

test('limits an instructor to cancelling their own classes', async () => {
    const { instructor, operator } = academy;
    const { id } = await academy.addClassSession({ instructorId: operator.authUserId });

    await assertRefusal(createCancellation(instructor, { classId: null }), 'permissionDenied');
    await assertRefusal(createCancellation(instructor, { classId: id }), 'permissionDenied');
});

for (const [description, startDate, endDate] of [
    ['a past date', '2027-03-02', '2027-03-02'],
    ['another weekday', '2027-03-10', '2027-03-10'],
    ['several dates', '2027-03-09', '2027-03-16'],
]) {
    test(`refuses to cancel a class for ${description}`, () =>
        assertRefusal(
            createCancellation(academy.operator, { classId, startDate, endDate }),
            'invalidCancellationDate',
        ));
}

test('deletes a closure', async () => {
    const cancellationId = await createCancellation(academy.operator);

    await academy.callAsOperator('deleteCancellation', { cancellationId });

    assert.deepEqual(await academy.listDocuments('classCancellations'), []);
});

test('notifies the families of a deleted closure', async () => {
    const cancellationId = await createCancellation(academy.operator);

    await academy.callAsOperator('deleteCancellation', { cancellationId });

    assert.deepEqual(await academy.listInbox(otherParent), [
        'academyClosed',
        'cancellationRemoved',
    ]);
});

test('keeps the past dates of a deleted closure', async () => {
    const cancellationId = await createCancellation(academy.operator, { endDate: '2027-03-12' });
    academy.clock.advanceTime(2 * DAY_MS);

    await academy.callAsOperator('deleteCancellation', { cancellationId });

    const cancellation = await readDocument('classCancellations', cancellationId);
    assertFields(cancellation, { startDate: TUESDAY, endDate: '2027-03-10' });
});
