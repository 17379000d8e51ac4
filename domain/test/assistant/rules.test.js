import assert from 'node:assert/strict';
import { test } from 'node:test';

import map from 'lodash/map.js';

import { listAttentionItems } from '../../src/assistant/rules.js';
import { combineDateAndTime } from '../../src/dates.js';
import {
    buildApplication,
    buildAttendanceRow,
    buildClassSession,
    buildInvoice,
    buildMember,
    buildRideEvent,
    buildStudent,
    TUESDAY,
} from '../support/builders.js';

const classSession = buildClassSession({ start: '15:00', end: '16:00' });
const student = buildStudent();
const unmarkedRow = buildAttendanceRow({ classSession, student });
const classmateRow = buildAttendanceRow({ classSession, state: 'present' });

const getInstant = (time, date = TUESDAY) => combineDateAndTime(date, time);

const buildDropOff = (fields) =>
    buildRideEvent({ student, state: 'droppedOff', at: getInstant('14:50'), ...fields });

/** Returns the types of the items at `time` on `TUESDAY`. */
const listTypes = (time, facts) => {
    const emptyFacts = {
        rosterRows: [],
        rideEvents: [],
        absencePatterns: [],
        students: [],
        openInvoices: [],
        refundInvoices: [],
        pendingApplications: [],
        membersAwaitingDeletion: [],
    };
    return map(
        listAttentionItems({ ...emptyFacts, ...facts, nowMs: Date.parse(getInstant(time)) }),
        'type',
    );
};

/** Each rule's facts, the last minute without an item, and the first minute with one. */
const THRESHOLDS = [
    [
        'missingAfterDropOff',
        { rosterRows: [unmarkedRow], rideEvents: [buildDropOff()] },
        '15:09',
        '15:10',
    ],
    ['notArrived', { rosterRows: [unmarkedRow, classmateRow] }, '15:09', '15:10'],
    [
        'longRide',
        { rideEvents: [buildRideEvent({ state: 'onBoard', at: getInstant('14:00') })] },
        '15:00',
        '15:01',
    ],
    [
        'unansweredApplication',
        {
            pendingApplications: [
                buildApplication({ createdAt: getInstant('15:00', '2027-03-07') }),
            ],
        },
        '14:59',
        '15:00',
    ],
];

for (const [type, facts, lastTimeWithout, firstTimeWith] of THRESHOLDS) {
    test(`does not raise ${type} at ${lastTimeWithout}`, () => {
        assert.deepEqual(listTypes(lastTimeWithout, facts), []);
    });

    test(`raises ${type} at ${firstTimeWith}`, () => {
        assert.deepEqual(listTypes(firstTimeWith, facts), [type]);
    });
}

const CASES = [
    ['an invoice 6 days overdue', { openInvoices: [buildInvoice({ dueDate: '2027-03-03' })] }, []],
    [
        'an invoice 7 days overdue',
        { openInvoices: [buildInvoice({ dueDate: '2027-03-02' })] },
        ['overdueTuition'],
    ],
    ['no refund due', { refundInvoices: [buildInvoice({ refundDueKrw: 0 })] }, []],
    ['a refund due', { refundInvoices: [buildInvoice({ refundDueKrw: 1 })] }, ['refundDue']],
    ['a cancelled deletion request', { membersAwaitingDeletion: [buildMember()] }, []],
    [
        'a deletion request',
        { membersAwaitingDeletion: [buildMember({ deletionRequestedAt: getInstant('09:00') })] },
        ['deletionRequest'],
    ],
    [
        'a contacted application',
        { pendingApplications: [buildApplication({ status: 'contacted' })] },
        [],
    ],
    ['a class whose attendance nobody takes', { rosterRows: [unmarkedRow] }, []],
    [
        'a drop-off at home',
        { rosterRows: [unmarkedRow], rideEvents: [buildDropOff({ direction: 'toHome' })] },
        [],
    ],
    [
        'a dropped-off child who is present',
        { rosterRows: [{ ...unmarkedRow, state: 'present' }], rideEvents: [buildDropOff()] },
        [],
    ],
    [
        'a dropped-off child who is marked absent',
        { rosterRows: [{ ...unmarkedRow, state: 'absent' }], rideEvents: [buildDropOff()] },
        ['missingAfterDropOff'],
    ],
    [
        'a dropped-off child whose classmate is present',
        { rosterRows: [unmarkedRow, classmateRow], rideEvents: [buildDropOff()] },
        ['missingAfterDropOff'],
    ],
    [
        'the absences of a withdrawn student',
        { absencePatterns: [{ type: 'frequentAbsences', studentId: 'withdrawn' }] },
        [],
    ],
];

for (const [situation, facts, expectedTypes] of CASES) {
    test(`raises [${expectedTypes}] for ${situation}`, () => {
        assert.deepEqual(listTypes('15:30', facts), expectedTypes);
    });
}

test('lists a missing child before money', () => {
    const facts = {
        refundInvoices: [buildInvoice({ refundDueKrw: 1 })],
        rosterRows: [unmarkedRow],
        rideEvents: [buildDropOff()],
    };

    assert.deepEqual(listTypes('15:30', facts), ['missingAfterDropOff', 'refundDue']);
});
