import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';
import minBy from 'lodash/minBy.js';

import { addDays } from '../dates.js';

/**
 * Returns the Korean public holidays from `today` on, as far as the library's data reaches.
 * Consecutive days form one `{ startDate, endDate, name }`.
 */
export const listUpcomingHolidays = (today) => {
    const holidays = Object.values(holidaysByYear)
        .flatMap(Object.entries)
        .filter(([date]) => date >= today)
        .sort();
    const ranges = [];
    for (const [date, names] of holidays) {
        const lastRange = ranges.at(-1);
        if (lastRange?.endDate === addDays(date, -1)) {
            lastRange.endDate = date;
            lastRange.names.push(...names);
        } else {
            ranges.push({ startDate: date, endDate: date, names: [...names] });
        }
    }
    // The days around a holiday extend its name, as 설날 전날 extends 설날.
    return ranges.map(({ names, ...range }) => ({ ...range, name: minBy(names, 'length') }));
};
