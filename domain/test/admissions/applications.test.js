import assert from 'node:assert/strict';
import { test } from 'node:test';

import { suggestPlacement } from '../../src/admissions/placement.js';
import { createApplicationSchema } from '../../src/admissions/schemas.js';
import { buildApplicationForm, buildClassSession, TUESDAY } from '../support/builders.js';
import { testSchema } from '../support/tables.js';

const schema = createApplicationSchema(TUESDAY);

testSchema('the admission form', schema, buildApplicationForm(), [
    [{ childName: '가'.repeat(40) }, null],
    [{ childName: '가'.repeat(41) }, 'childName: tooLong'],
    [{ childName: ' ' }, 'childName: required'],
    [{ birthDate: '2027-03-08' }, null],
    [{ birthDate: '2027-03-09' }, 'birthDate: birthDateOutOfRange'],
    [{ birthDate: '2008-03-10' }, null],
    [{ birthDate: '2008-03-09' }, 'birthDate: birthDateOutOfRange'],
    [{ birthDate: '2019-02-30' }, 'birthDate: invalidDate'],
    [{ parentPhone: '01100000142' }, 'parentPhone: invalidPhone'],
    [{ parentPhone: '0100000014' }, 'parentPhone: invalidPhone'],
    [{ preferredSlots: [] }, 'preferredSlots: weekdayRequired'],
    [{ needsShuttle: true, pickupAddress: '' }, 'pickupAddress: pickupAddressRequired'],
]);

test('drops the address of an applicant who needs no shuttle', () => {
    const form = buildApplicationForm({ needsShuttle: false, pickupAddress: '12 Park Road' });

    assert.equal(schema.parse(form).pickupAddress, '');
});

/** The applicant prefers Piano on Tuesday at 15:00. A class's id is its index in `classes`. */
const suggestClassIndex = (classes) =>
    suggestPlacement(
        { program: 'Piano', preferredSlots: [{ weekday: 2, start: '15:00' }] },
        classes.map((fields, id) => buildClassSession({ id, enrolledCount: 0, ...fields })),
    )?.classId;

for (const [behavior, classes, expectedIndex] of [
    ['suggests a class 60 minutes earlier', [{ start: '14:00' }], 0],
    ['suggests a class 60 minutes later', [{ start: '16:00' }], 0],
    ['skips a class 61 minutes away', [{ start: '13:59' }, { start: '16:01' }], undefined],
    ['skips another weekday or program', [{ weekday: 3 }, { program: 'Art' }], undefined],
    ['skips a full class', [{ enrolledCount: 10, capacity: 10 }], undefined],
    ['prefers the lowest fill ratio', [{ enrolledCount: 1, capacity: 2 }, { enrolledCount: 4 }], 1],
    ['prefers the nearer time on equal ratios', [{ start: '16:00' }, { start: '14:30' }], 1],
]) {
    test(behavior, () => assert.equal(suggestClassIndex(classes), expectedIndex));
}
