/**
 * The assistant's rules. Each takes the facts of one moment and returns items:
 * `{ type, evidence, recordId, values }`. `evidence` identifies what raised the item, so
 * a dismissed item returns when it changes.
 */
import sortBy from 'lodash/sortBy.js';

import { hasEntered } from '../attendance/states.js';
import {
    combineDateAndTime,
    DAY_MS,
    MINUTE_MS,
    toInstant,
    toKoreaDate,
    toKoreaTime,
} from '../dates.js';
import { getErasureDate } from '../privacy/retention.js';
import { findNewestRide } from '../shuttle/rides.js';
import { countOverdueDays } from '../tuition/invoices.js';

const ARRIVAL_GRACE_MINUTES = 10;
const MAX_RIDE_MINUTES = 60;
const OVERDUE_THRESHOLD_DAYS = 7;
const UNANSWERED_THRESHOLD_DAYS = 2;

const countMinutesSince = (instant, nowMs) => (nowMs - Date.parse(instant)) / MINUTE_MS;

const countMinutesSinceStart = ({ date, start }, nowMs) =>
    countMinutesSince(combineDateAndTime(date, start), nowMs);

const listOverdueRows = ({ rosterRows, nowMs }) =>
    rosterRows.filter(
        (row) => !hasEntered(row) && countMinutesSinceStart(row, nowMs) >= ARRIVAL_GRACE_MINUTES,
    );

/** Returns the drop-off that brought the child of `row` to the academy before its class ended. */
const findDropOff = (rideEvents, row) => {
    const newestRide = findNewestRide(
        rideEvents.filter(
            ({ studentId, date, direction }) =>
                studentId === row.studentId && date === row.date && direction === 'toAcademy',
        ),
    );
    return newestRide?.state === 'droppedOff' && toKoreaTime(newestRide.droppedOffAt) < row.end
        ? newestRide
        : undefined;
};

const buildRowItem = (type, row, nowMs, values) => ({
    type,
    evidence: row.id,
    recordId: row.studentId,
    values: {
        name: row.studentName,
        classTitle: row.classTitle,
        count: Math.floor(countMinutesSinceStart(row, nowMs)),
        ...values,
    },
});

/** A child who is marked absent or excused, yet was dropped off, is missing too. */
const findMissingAfterDropOff = (facts) =>
    listOverdueRows(facts).flatMap((row) => {
        const dropOff = findDropOff(facts.rideEvents, row);
        return dropOff
            ? [
                  buildRowItem('missingAfterDropOff', row, facts.nowMs, {
                      time: toKoreaTime(dropOff.droppedOffAt),
                  }),
              ]
            : [];
    });

/** A class's attendance is being taken while the class is running and a child has entered it. */
const findMissingArrivals = (facts) => {
    const { rosterRows, rideEvents, nowMs } = facts;
    const startedClassIds = new Set(rosterRows.filter(hasEntered).map(({ classId }) => classId));
    return listOverdueRows(facts)
        .filter(
            (row) => startedClassIds.has(row.classId) && toKoreaTime(toInstant(nowMs)) < row.end,
        )
        .filter((row) => row.state === 'expected' && !findDropOff(rideEvents, row))
        .map((row) => buildRowItem('notArrived', row, nowMs));
};

const findLongRides = ({ rideEvents, nowMs }) =>
    rideEvents
        .filter(
            ({ state, boardedAt }) =>
                state === 'onBoard' && countMinutesSince(boardedAt, nowMs) > MAX_RIDE_MINUTES,
        )
        .map(({ id, runId, studentName, routeName, boardedAt }) => ({
            type: 'longRide',
            evidence: `${id}/${boardedAt}`,
            recordId: runId,
            values: { name: studentName, routeName, time: toKoreaTime(boardedAt) },
        }));

/** The daily job stores the patterns. Those of students who have since withdrawn are dropped. */
const findAbsentees = ({ absencePatterns, students }) =>
    absencePatterns.flatMap(({ type, studentId, absenceCount, classCount, lastAbsenceDate }) => {
        const student = students.find(({ id }) => id === studentId);
        return student
            ? [
                  {
                      type,
                      evidence: `${studentId}/${lastAbsenceDate}`,
                      recordId: studentId,
                      values: { name: student.name, absenceCount, classCount },
                  },
              ]
            : [];
    });

const findOverdueInvoices = ({ openInvoices, nowMs }) => {
    const today = toKoreaDate(toInstant(nowMs));
    return sortBy(openInvoices, 'dueDate')
        .filter((invoice) => countOverdueDays(invoice, today) >= OVERDUE_THRESHOLD_DAYS)
        .map((invoice) => ({
            type: 'overdueTuition',
            evidence: invoice.id,
            recordId: invoice.id,
            values: {
                name: invoice.studentName,
                amountKrw: invoice.amountKrw,
                count: countOverdueDays(invoice, today),
            },
        }));
};

const findUnansweredApplications = ({ pendingApplications, nowMs }) => {
    const countWaitingDays = ({ createdAt }) =>
        Math.floor((nowMs - Date.parse(createdAt)) / DAY_MS);
    return pendingApplications
        .filter(
            (application) =>
                application.status === 'submitted' &&
                countWaitingDays(application) >= UNANSWERED_THRESHOLD_DAYS,
        )
        .map((application) => ({
            type: 'unansweredApplication',
            evidence: application.id,
            recordId: application.id,
            values: { name: application.childName, count: countWaitingDays(application) },
        }));
};

const findDueRefunds = ({ refundInvoices }) =>
    refundInvoices
        .filter(({ refundDueKrw }) => refundDueKrw > 0)
        .map(({ id, refundDueKrw }) => ({
            type: 'refundDue',
            evidence: `${id}/${refundDueKrw}`,
            recordId: id,
            values: { amountKrw: refundDueKrw },
        }));

const findDeletionRequests = ({ membersAwaitingDeletion }) =>
    membersAwaitingDeletion
        .filter(({ deletionRequestedAt }) => deletionRequestedAt !== null)
        .map(({ id, name, deletionRequestedAt }) => ({
            type: 'deletionRequest',
            evidence: `${id}/${deletionRequestedAt}`,
            values: { name, date: getErasureDate(deletionRequestedAt) },
        }));

/** Most urgent first. */
const RULES = [
    findMissingAfterDropOff,
    findLongRides,
    findMissingArrivals,
    findDueRefunds,
    findDeletionRequests,
    findUnansweredApplications,
    findAbsentees,
    findOverdueInvoices,
];

/** Returns the items of all rules, each with the `key` under which it is dismissed. */
export const listAttentionItems = (facts) =>
    RULES.flatMap((findItems) => findItems(facts)).map((item) => ({
        ...item,
        key: `${item.type}/${item.evidence}`,
    }));
