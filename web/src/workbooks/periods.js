import { addMonths, getMonthRange, toMonth } from '@madang/domain/dates';
import uniq from 'lodash/uniq.js';

const MONTHS_PER_QUARTER = 3;

const getMonthIndex = (month) => Number(month.slice(5)) - 1;

/** Returns the months from that of `endDate` back to that of `startDate`. */
export const listMonths = (startDate, endDate) => {
    const months = [toMonth(endDate)];
    while (months.at(-1) > toMonth(startDate)) {
        months.push(addMonths(months.at(-1), -1));
    }
    return months;
};

/** Returns `{ year, quarter, period }` for each calendar quarter that holds one of `months`. */
export const listQuarters = (months) => {
    const firstMonths = months.map((month) =>
        addMonths(month, -(getMonthIndex(month) % MONTHS_PER_QUARTER)),
    );
    return uniq(firstMonths).map((month) => ({
        year: month.slice(0, 4),
        quarter: getMonthIndex(month) / MONTHS_PER_QUARTER + 1,
        period: {
            startDate: getMonthRange(month).startDate,
            endDate: getMonthRange(addMonths(month, MONTHS_PER_QUARTER - 1)).endDate,
        },
    }));
};
