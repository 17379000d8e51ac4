import { getWeekday, isDateInRange } from '../dates.js';

/** A class occurs weekly, but not before the date on which it took its weekday. */
export const occursOnDate = (classSession, date) =>
    classSession.weekday === getWeekday(date) && classSession.weekdayStartDate <= date;

/** Returns the cancellation of `classId` on `date`. One with a null `classId` closes the academy. */
export const findCancellation = (cancellations, classId, date) =>
    cancellations.find(
        (cancellation) =>
            (cancellation.classId === null || cancellation.classId === classId) &&
            isDateInRange(date, cancellation),
    );

export const isHeldOnDate = (classSession, date, cancellations) =>
    occursOnDate(classSession, date) && !findCancellation(cancellations, classSession.id, date);
