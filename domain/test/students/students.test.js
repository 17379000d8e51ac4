import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changeEnrollments } from '../../src/students/enrollments.js';
import {
    groupGuardiansByFamily,
    linkGuardian,
    replaceUnlinkedContacts,
} from '../../src/students/guardians.js';
import { matchesStudentSearch } from '../../src/students/search.js';
import { buildStudent } from '../support/builders.js';

const GUARDIAN = { name: '서은지', phone: '01000000117', guardianId: 'guardian' };
const GRANDMOTHER = { name: '박순자', phone: '01000000180', guardianId: null };

for (const [searchText, isMatch] of [
    ['도 윤', true],
    ['ㄱㄷㅇ', true],
    ['0117', true],
    ['010-0000-0117', true],
    ['ㄱㄷㅎ', false],
    ['0100', false],
]) {
    test(`${isMatch ? 'finds' : 'does not find'} 김도윤 by "${searchText}"`, () => {
        const student = buildStudent({ name: '김도윤', contacts: [GUARDIAN] });

        assert.equal(matchesStudentSearch(student, searchText), isMatch);
    });
}

const formatEnrollment = ({ classId, startDate, endDate }) =>
    `${classId} ${startDate}..${endDate ?? ''}`;

for (const [behavior, classIds, effectiveDate, expectedEnrollments] of [
    ['continues an unchanged enrollment', ['piano'], '2027-03-16', ['piano 2027-03-09..']],
    ['moves the start of an enrollment earlier', ['piano'], '2027-03-02', ['piano 2027-03-02..']],
    ['removes an enrollment that has not begun', [], '2027-03-09', []],
    [
        'ends an enrollment on the day before a change',
        ['art'],
        '2027-03-16',
        ['piano 2027-03-09..2027-03-15', 'art 2027-03-16..'],
    ],
]) {
    test(behavior, () => {
        const { enrollments } = buildStudent({ classIds: ['piano'], startDate: '2027-03-09' });

        const result = changeEnrollments(enrollments, classIds, effectiveDate);

        assert.deepEqual(result.map(formatEnrollment), expectedEnrollments);
    });
}

for (const [behavior, contact, expectedContacts] of [
    [
        'links the contact with the same phone',
        { ...GRANDMOTHER, phone: GUARDIAN.phone },
        [GUARDIAN],
    ],
    ['links the contact with the same name', { ...GRANDMOTHER, name: GUARDIAN.name }, [GUARDIAN]],
    ['adds a guardian who matches no contact', GRANDMOTHER, [GRANDMOTHER, GUARDIAN]],
]) {
    test(behavior, () => {
        const result = linkGuardian(buildStudent({ contacts: [contact] }), GUARDIAN);

        assert.deepEqual(result, { guardianIds: ['guardian'], contacts: expectedContacts });
    });
}

test('keeps a linked contact when its phone is typed again', () => {
    const typedContacts = [{ name: 'Mother', phone: GUARDIAN.phone }, GRANDMOTHER];

    assert.deepEqual(replaceUnlinkedContacts([GUARDIAN], typedContacts), [GUARDIAN, GRANDMOTHER]);
});

test('groups guardians who share a child as one family', () => {
    const students = [['a'], ['b'], ['c'], [], ['a', 'b']].map((guardianIds) => ({ guardianIds }));

    assert.deepEqual(groupGuardiansByFamily(students).sort(), [['a', 'b'], ['c']]);
});
