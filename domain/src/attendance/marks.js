import { countDaysBetween, toKoreaDate } from '../dates.js';

const INSTRUCTOR_EDIT_WINDOW_DAYS = 7;

/** Guardians are notified of a row once it has been unchanged for this long. */
export const NOTIFICATION_DELAY_MS = 20_000;

/** Returns why `role` cannot mark a class held on `date`, as an `errorCode`, or null. */
export const getMarkRefusal = ({ date, today, role }) => {
    if (date > today) {
        return 'futureAttendance';
    }
    const isLocked = countDaysBetween(date, today) > INSTRUCTOR_EDIT_WINDOW_DAYS;
    return isLocked && role !== 'operator' ? 'attendanceLocked' : null;
};

/**
 * Returns whether `mark` replaces the mark on `row`. `markedAt` is the tap time capped at the
 * server's time. Two capped marks can share it, so the uncapped `tappedAt` orders those.
 */
export const isNewerMark = (mark, row) => {
    if (row.markedAt === null) {
        return true;
    }
    return mark.markedAt === row.markedAt
        ? mark.tappedAt > row.tappedAt
        : mark.markedAt > row.markedAt;
};

/** Identifies a mark, or the mark on a row, so that its redelivery after a lost response is detected. */
export const getMarkKey = ({ markedBy, tappedAt, state }) => `${markedBy}/${tappedAt}/${state}`;

/** A mark from a later date is a correction, so its time is not the time of arrival. */
export const isMarkedOnItsDate = ({ date, markedAt }) => toKoreaDate(markedAt) === date;
