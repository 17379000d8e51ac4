import min from 'lodash/min.js';

import { occursOnDate } from '../classes/occurrences.js';
import { getWeekday, toInstant, toKoreaDate } from '../dates.js';
import { isEnrolledOnDate } from '../students/enrollments.js';
import { getMarkKey, getMarkRefusal, isNewerMark, NOTIFICATION_DELAY_MS } from './marks.js';
import { createAttendanceRow } from './rows.js';

const MAX_CAPPED_MARK_COUNT = 10;

/** A mark queued offline can arrive after its class has moved away from `previousWeekday`. */
const wasHeldOnDate = (classSession, date) =>
    occursOnDate(classSession, date) ||
    (classSession.previousWeekday === getWeekday(date) && date <= classSession.weekdayStartDate);

const canCreateRow = ({ mark, classSession, student }) => {
    if (!classSession || !student || !wasHeldOnDate(classSession, mark.date)) {
        return false;
    }
    return mark.kind
        ? student.status === 'active'
        : isEnrolledOnDate(student, mark.classId, mark.date);
};

/**
 * A mark from a fast clock is capped at the time of its delivery, so a redelivery would outrank the
 * marks made in between. The row therefore keeps the keys of its latest capped marks.
 */
const listCappedMarkKeys = ({ cappedMarkKeys = [] }, update) =>
    update.markedAt < update.tappedAt
        ? [...cappedMarkKeys, getMarkKey(update)].slice(-MAX_CAPPED_MARK_COUNT)
        : cappedMarkKeys;

const rejectMark = (errorCode) => ({ result: { status: 'rejected', errorCode } });

/**
 * Decides what the server does with `mark`, sent by `member`. Returns the `result` for the client
 * and, when the row changes, the `updatedRow` to store. `storedRow`, `classSession` and `student`
 * are undefined when they do not exist in the academy.
 */
export const resolveMark = ({ mark, member, serverInstant, storedRow, classSession, student }) => {
    const { date } = mark;
    const today = toKoreaDate(serverInstant);
    const refusal = getMarkRefusal({ date, today, role: member.role });
    if (refusal) {
        return rejectMark(refusal);
    }
    if (!storedRow && !canCreateRow({ mark, classSession, student })) {
        return rejectMark('notOnRoster');
    }

    const row = storedRow ?? createAttendanceRow({ classSession, student, date });
    const update = {
        state: mark.state,
        markedBy: member.authUserId,
        markedAt: min([mark.markedAt, serverInstant]),
        tappedAt: mark.markedAt,
    };
    const markKey = getMarkKey(update);
    if (markKey === getMarkKey(row)) {
        return { result: { status: 'applied', errorCode: null, markedAt: row.markedAt } };
    }
    if (!isNewerMark(update, row) || row.cappedMarkKeys?.includes(markKey)) {
        return { result: { status: 'superseded', errorCode: null } };
    }

    const notifyAt =
        date === today ? toInstant(Date.parse(serverInstant) + NOTIFICATION_DELAY_MS) : null;
    return {
        result: { status: 'applied', errorCode: null, markedAt: update.markedAt },
        updatedRow: {
            ...row,
            ...update,
            kind: mark.kind ?? row.kind,
            notifyAt,
            cappedMarkKeys: listCappedMarkKeys(row, update),
        },
    };
};
