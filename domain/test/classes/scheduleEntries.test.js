import assert from 'node:assert/strict';
import { test } from 'node:test';

import map from 'lodash/map.js';

import { listScheduleEntries } from '../../src/classes/scheduleEntries.js';
import {
    buildAttendanceRow,
    buildCancellation,
    buildClassSession,
    buildStudent,
    TUESDAY,
} from '../support/builders.js';

const classSession = buildClassSession({ weekday: 2 });

const listTuesdayEntries = (student, sources) =>
    listScheduleEntries({
        date: TUESDAY,
        today: TUESDAY,
        students: [student],
        classSessions: [classSession],
        cancellations: [],
        rosterRows: [],
        ...sources,
    });

test('keeps a cancelled class, with its cancellation', () => {
    const cancellation = buildCancellation();

    const entries = listTuesdayEntries(buildStudent({ classIds: [classSession.id] }), {
        cancellations: [cancellation],
    });

    assert.deepEqual(map(entries, 'cancellation'), [cancellation]);
});

test('includes a make-up in a class that the student is not enrolled in', () => {
    const student = buildStudent();
    const row = buildAttendanceRow({ classSession, student, kind: 'makeUp' });

    assert.deepEqual(map(listTuesdayEntries(student, { rosterRows: [row] }), 'row'), [row]);
});

test('shows Tuesday’s class to a student who enrolled on Thursday of the same week', () => {
    const student = buildStudent({ classIds: [classSession.id], startDate: '2027-03-11' });

    assert.equal(listTuesdayEntries(student, { today: '2027-03-11' }).length, 1);
});
