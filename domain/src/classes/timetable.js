import sortBy from 'lodash/sortBy.js';

import { toMinuteOfDay, WEEKDAYS } from '../dates.js';

const DEFAULT_START_HOUR = 14;
const DEFAULT_END_HOUR = 18;

/** Sorts classes, or preferred slots, from Monday's first to Sunday's last. */
export const sortByWeeklyOrder = (items) =>
    sortBy(items, [({ weekday }) => WEEKDAYS.indexOf(weekday), 'start', 'title']);

/**
 * Splits one weekday's `classSessions` into `{ start, end, classSessions }` blocks that do not
 * overlap. Classes that overlap, directly or through another class, share a block.
 */
export const groupOverlappingClasses = (classSessions) => {
    const blocks = [];
    for (const classSession of sortByWeeklyOrder(classSessions)) {
        const { start, end } = classSession;
        const lastBlock = blocks.at(-1);
        if (lastBlock && start < lastBlock.end) {
            lastBlock.classSessions.push(classSession);
            lastBlock.end = end > lastBlock.end ? end : lastBlock.end;
        } else {
            blocks.push({ start, end, classSessions: [classSession] });
        }
    }
    return blocks;
};

/** Returns the whole hours that cover every class and a typical afternoon. */
export const getHourRange = (classSessions) => ({
    startHour: Math.min(
        DEFAULT_START_HOUR,
        ...classSessions.map(({ start }) => Math.floor(toMinuteOfDay(start) / 60)),
    ),
    endHour: Math.max(
        DEFAULT_END_HOUR,
        ...classSessions.map(({ end }) => Math.ceil(toMinuteOfDay(end) / 60)),
    ),
});
