import takeWhile from 'lodash/takeWhile.js';

export const CONSECUTIVE_ABSENCE_THRESHOLD = 3;
export const RECENT_CLASS_COUNT = 6;
export const RECENT_ABSENCE_THRESHOLD = RECENT_CLASS_COUNT / 2;

/** An excused absence has a known cause, so it does not count. */
const isAbsent = ({ state }) => state === 'absent';

/**
 * Returns the pattern in one student's `markedRows`, sorted newest first, or null.
 * `lastAbsenceDate` changes only with a new absence, which makes a dismissed item return.
 */
export const findAbsencePattern = (markedRows) => {
    const recentRows = markedRows.slice(0, RECENT_CLASS_COUNT);
    const absences = recentRows.filter(isAbsent);
    const consecutiveCount = takeWhile(recentRows, isAbsent).length;
    const evidence = { classCount: recentRows.length, lastAbsenceDate: absences[0]?.date };

    if (consecutiveCount >= CONSECUTIVE_ABSENCE_THRESHOLD) {
        return { type: 'consecutiveAbsences', absenceCount: consecutiveCount, ...evidence };
    }
    if (absences.length >= RECENT_ABSENCE_THRESHOLD) {
        return { type: 'frequentAbsences', absenceCount: absences.length, ...evidence };
    }
    return null;
};
