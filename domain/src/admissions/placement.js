import sortBy from 'lodash/sortBy.js';

import { toMinuteOfDay } from '../dates.js';

const MAX_START_DIFFERENCE_MINUTES = 60;

/** Returns Infinity when no slot is on the class's weekday. */
const getStartDifference = (classSession, preferredSlots) =>
    Math.min(
        ...preferredSlots
            .filter(({ weekday }) => weekday === classSession.weekday)
            .map(({ start }) => Math.abs(toMinuteOfDay(start) - toMinuteOfDay(classSession.start))),
    );

export const matchesPreferences = (classSession, { program, preferredSlots }) =>
    classSession.program === program &&
    getStartDifference(classSession, preferredSlots) <= MAX_START_DIFFERENCE_MINUTES;

/**
 * Returns the matching class with the lowest fill ratio and a free seat, or null. Equal ratios go
 * to the nearer start time. Each of `classSessions` carries its `enrolledCount`.
 */
export const suggestPlacement = (application, classSessions) => {
    const getDifference = (candidate) => getStartDifference(candidate, application.preferredSlots);
    const getFillRatio = ({ enrolledCount, capacity }) => enrolledCount / capacity;
    const candidates = classSessions.filter(
        (candidate) => matchesPreferences(candidate, application) && getFillRatio(candidate) < 1,
    );
    if (candidates.length === 0) {
        return null;
    }

    const [bestCandidate] = sortBy(candidates, [getFillRatio, getDifference]);
    return {
        classId: bestCandidate.id,
        reason: candidates.length === 1 ? 'onlyMatch' : 'lowestFillRatio',
        startDifferenceMinutes: getDifference(bestCandidate),
    };
};
