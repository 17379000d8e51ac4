import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';
import minBy from 'lodash/minBy.js';

import { addDays } from '../dates.js';

/** Maps the almanac's name of a holiday to its everyday names, where those differ. */
const DISPLAY_NAMES = {
    '1월 1일': { en: 'New Year’s Day', ko: '신정' },
    설날: { en: 'Seollal' },
    '3ㆍ1절': { en: 'Independence Movement Day', ko: '삼일절' },
    노동절: { en: 'Labor Day' },
    어린이날: { en: 'Children’s Day' },
    '부처님 오신 날': { en: 'Buddha’s Birthday' },
    현충일: { en: 'Memorial Day' },
    제헌절: { en: 'Constitution Day' },
    광복절: { en: 'Liberation Day' },
    추석: { en: 'Chuseok' },
    개천절: { en: 'National Foundation Day' },
    한글날: { en: 'Hangul Day' },
    기독탄신일: { en: 'Christmas', ko: '성탄절' },
    대체공휴일: { en: 'Substitute holiday', ko: '대체공휴일' },
};

const getDisplayName = (name, language) => {
    const key = Object.keys(DISPLAY_NAMES).find((prefix) => name.startsWith(prefix));
    return DISPLAY_NAMES[key]?.[language] ?? name;
};

/**
 * Returns the Korean public holidays from `today` on, as far as the library's data reaches.
 * Consecutive days form one `{ startDate, endDate, name }`.
 */
export const listUpcomingHolidays = (today, language) => {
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
    return ranges.map(({ names, ...range }) => ({
        ...range,
        name: getDisplayName(minBy(names, 'length'), language),
    }));
};
