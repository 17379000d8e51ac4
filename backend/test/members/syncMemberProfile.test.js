import { test } from 'node:test';

import { createTestAcademy } from '../support/academy.js';
import { assertFields } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

test('copies the new phone of a guardian to their child', async () => {
    const { parent, addStudent, addMember, deliverChange } = await createTestAcademy();
    const contact = { name: parent.name, phone: parent.phone, guardianId: parent.authUserId };
    const { id } = await addStudent({ contacts: [contact] });
    const phone = '01000000199';

    const after = await addMember({ ...parent, phone });
    await deliverChange('syncMemberProfile', { before: parent, after });

    assertFields(await readDocument('students', id), { contacts: [{ ...contact, phone }] });
});

test('copies the newest name of an instructor to their class when events are reordered', async () => {
    const { instructor, addClassSession, addMember, deliverChange } = await createTestAcademy();
    const { id } = await addClassSession();
    const older = { ...instructor, name: 'Older Name' };
    const newest = await addMember({ ...instructor, name: 'Newest Name' });

    await deliverChange('syncMemberProfile', { before: older, after: newest });
    await deliverChange('syncMemberProfile', { before: instructor, after: older });

    assertFields(await readDocument('classSessions', id), { instructorName: 'Newest Name' });
});
