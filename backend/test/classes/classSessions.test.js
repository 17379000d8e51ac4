import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { generateId } from '@madang/domain/ids';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

let academy;
let piano;

beforeEach(async () => {
    academy = await createTestAcademy();
    piano = await academy.addClassSession({ title: 'Piano A', start: '15:00', end: '16:00' });
});

const copyPiano = (overrides) => ({ ...piano, id: generateId(), title: 'Piano B', ...overrides });
const saveClasses = (...classSessions) =>
    academy.callAsInstructor('saveClassSessions', { classSessions });
const deleteClass = ({ id }) => academy.callAsInstructor('deleteClassSession', { classId: id });
const enrollStudent = () => academy.addStudent({ classIds: [piano.id] });

test('stores a class that starts when another ends, with the name of its instructor', async () => {
    const candidate = copyPiano({ start: '16:00', end: '17:00', instructorName: 'Ignored' });

    await saveClasses(candidate);

    const stored = await readDocument('classSessions', candidate.id);
    assertFields(stored, { start: '16:00', instructorName: academy.instructor.name });
});

for (const [start, end] of [
    ['15:30', '16:30'],
    ['15:59', '17:00'],
]) {
    test(`refuses ${start}–${end} and names the conflicting class`, () =>
        assertRefusal(saveClasses(copyPiano({ start, end })), 'classConflict', {
            title: 'Piano A',
        }));
}

test('stores none of several classes when two of them conflict', async () => {
    const candidates = [1, 3, 3].map((weekday) => copyPiano({ weekday }));

    await assertRefusal(saveClasses(...candidates), 'classConflict');

    assert.deepEqual(await academy.listDocuments('classSessions'), [piano]);
});

test('refuses a capacity below the enrollment', async () => {
    await Promise.all([enrollStudent(), enrollStudent()]);

    await assert.doesNotReject(saveClasses({ ...piano, capacity: 2 }));
    await assertRefusal(saveClasses({ ...piano, capacity: 1 }), 'capacityBelowEnrollment');
});

test('refuses a parent as the instructor', async () => {
    const classSessions = [{ ...piano, instructorId: academy.parent.authUserId }];

    await assertRefusal(academy.callAsOperator('saveClassSessions', { classSessions }), 'notStaff');
});

test('limits an instructor to their own classes', async () => {
    const instructorId = academy.operator.authUserId;
    const otherClass = await academy.addClassSession({ instructorId, weekday: 4 });

    await assertRefusal(saveClasses({ ...piano, instructorId }), 'permissionDenied');
    await assertRefusal(saveClasses({ ...piano, id: otherClass.id }), 'permissionDenied');
    await assertRefusal(deleteClass(otherClass), 'permissionDenied');
});

for (const [changes, expectedTypes] of [
    [{ weekday: 4 }, ['classMoved']],
    [{ start: '15:30' }, ['classMoved']],
    [{ planNote: 'Scales' }, []],
]) {
    test(`sends a family [${expectedTypes}] when ${Object.keys(changes)} changes`, async () => {
        await enrollStudent();

        await saveClasses({ ...piano, ...changes });

        assert.deepEqual(await academy.listInbox(academy.parent), expectedTypes);
    });
}

test('deletes a class that has no students', async () => {
    await deleteClass(piano);

    assert.deepEqual(await academy.listDocuments('classSessions'), []);
});

test('refuses to delete a class that has students', async () => {
    await enrollStudent();

    await assertRefusal(deleteClass(piano), 'classHasStudents');
});
