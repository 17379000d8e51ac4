import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { addDays } from '@madang/domain/dates';
import { buildAttendanceRow, TUESDAY } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';

let academy;
let classSession;
let student;

beforeEach(async () => {
    academy = await createTestAcademy();
    classSession = await academy.addClassSession();
    student = await academy.addStudent({ classIds: [classSession.id] });
});

/** Stores one row a week, from today backwards. */
const storeHistory = (states) =>
    Promise.all(
        states.map((state, weekIndex) => {
            const date = addDays(TUESDAY, -7 * weekIndex);
            const row = buildAttendanceRow({ classSession, student, date, state });
            return academy.addDocument('attendance', row);
        }),
    );
const detectPatternTypes = async () => {
    await academy.functions.detectAbsencePatterns.run();
    return (await academy.listDocuments('absencePatterns')).map(({ type }) => type);
};

for (const [expectedType, states] of [
    ['consecutiveAbsences', ['expected', 'absent', 'absent', 'absent', 'present']],
    ['frequentAbsences', ['present', 'absent', 'late', 'absent', 'present', 'absent']],
]) {
    test(`stores the pattern ${expectedType}`, async () => {
        await storeHistory(states);

        assert.deepEqual(await detectPatternTypes(), [expectedType]);
    });
}

for (const [cause, applyChange] of [
    ['a mark is corrected', () => storeHistory(['present'])],
    [
        'the student withdraws',
        () => academy.callAsOperator('withdrawStudent', { studentId: student.id }),
    ],
]) {
    test(`removes a pattern when ${cause}`, async () => {
        await storeHistory(['absent', 'absent', 'absent']);
        await detectPatternTypes();

        await applyChange();

        assert.deepEqual(await detectPatternTypes(), []);
    });
}
