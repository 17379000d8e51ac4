import { test } from 'node:test';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildNotification } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { getClient } from './environment.js';

const INSTANT = '2027-03-09T06:00:00.000Z';

const academy = await createTestAcademy();
const { parent, instructor, operator } = academy;
const settings = parent.notificationSettings;

for (const [description, changes, assertResult] of [
    ['allows a name of 40 characters', { name: '가'.repeat(40) }, assertSucceeds],
    ['allows a phone and a locale', { phone: '01000000199', locale: 'ko' }, assertSucceeds],
    ['allows a pushToken', { pushToken: 'device-token' }, assertSucceeds],
    ['allows a toggle', { notificationSettings: { ...settings, news: false } }, assertSucceeds],
    ['denies a role', { role: 'operator' }, assertFails],
    ['denies an academyId', { academyId: 'other' }, assertFails],
    ['denies an authUserId', { authUserId: 'other' }, assertFails],
    ['denies a deletionRequestedAt', { deletionRequestedAt: INSTANT }, assertFails],
    ['denies a blank name', { name: ' ' }, assertFails],
    ['denies a name of 41 characters', { name: '가'.repeat(41) }, assertFails],
    ['denies a phone of 12 digits', { phone: '010000001999' }, assertFails],
    ['denies an unknown locale', { locale: 'fr' }, assertFails],
    ['denies an oversized pushToken', { pushToken: 'x'.repeat(4097) }, assertFails],
    ['denies missing toggles', { notificationSettings: { news: true } }, assertFails],
    ['denies a text toggle', { notificationSettings: { ...settings, news: 'on' } }, assertFails],
]) {
    test(`own profile: ${description}`, () =>
        assertResult(getClient(parent).doc(`members/${parent.id}`).update(changes)));
}

for (const [description, changes] of [
    ['its text', { readAt: INSTANT, body: 'Edited' }],
    ['a readAt that is not an instant', { readAt: 'yesterday' }],
]) {
    test(`own notification: denies ${description}`, async () => {
        const notification = buildNotification({ recipientId: parent.authUserId });
        const { id } = await academy.addDocument('notifications', notification);

        await assertFails(getClient(parent).doc(`notifications/${id}`).update(changes));
    });
}

for (const [collection, field] of [
    ['members', 'authUserId'],
    ['notifications', 'recipientId'],
]) {
    test(`lets a user list their ${collection} across academies`, () =>
        assertSucceeds(
            getClient(parent).collection(collection).where(field, '==', parent.authUserId).get(),
        ));
}

for (const [description, member, assertResult] of [
    ['shows the staff to an instructor', instructor, assertSucceeds],
    ['hides the staff from a parent', parent, assertFails],
]) {
    test(description, async () => {
        const members = getClient(member).collection('members');
        const staff = members
            .where('academyId', '==', academy.id)
            .where('role', 'in', ['operator', 'instructor']);

        await assertResult(members.doc(operator.id).get());
        await assertResult(staff.get());
    });
}

test('denies a removed guardian at once', async () => {
    const student = await academy.addStudent();
    const invoice = getClient(parent).doc(`invoices/${(await academy.addInvoice({ student })).id}`);
    await assertSucceeds(invoice.get());

    await academy.callAsOperator('removeGuardian', {
        studentId: student.id,
        guardianId: parent.authUserId,
    });

    await assertFails(invoice.get());
});

test('shows an anonymized invoice only to an operator', async () => {
    const { id } = await academy.addInvoice({ studentId: null });

    await assertSucceeds(getClient(operator).doc(`invoices/${id}`).get());
    await assertFails(getClient(parent).doc(`invoices/${id}`).get());
});
