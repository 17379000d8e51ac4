import moment from 'moment';

const KOREA_UTC_OFFSET_MS = 9 * 60 * 60 * 1000;
const DATE_FORMAT = 'YYYY-MM-DD';

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Weekday numbers in display order. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** A clock is an object whose `now()` returns epoch milliseconds. */
export const systemClock = { now: () => Date.now() };

/** Converts epoch milliseconds to an instant: a UTC ISO string, which sorts chronologically. */
export const toInstant = (epochMs) => new Date(epochMs).toISOString();

const toKoreaIsoString = (instant) => toInstant(Date.parse(instant) + KOREA_UTC_OFFSET_MS);

/** Returns the `YYYY-MM-DD` date of `instant` in Korea. */
export const toKoreaDate = (instant) => toKoreaIsoString(instant).slice(0, 10);

/** Returns the `HH:mm` time of `instant` in Korea. */
export const toKoreaTime = (instant) => toKoreaIsoString(instant).slice(11, 16);

/** Returns the instant at which it is `time` (`HH:mm`) on `date` in Korea. */
export const combineDateAndTime = (date, time) => toInstant(Date.parse(`${date}T${time}:00+09:00`));

export const getCurrentInstant = (clock) => toInstant(clock.now());

export const getToday = (clock) => toKoreaDate(getCurrentInstant(clock));

export const getWeekday = (date) => new Date(date).getUTCDay();

export const addDays = (date, dayCount) =>
    moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);

/** Returns the first date on or after `date` that falls on `weekday`. */
export const getNextDateOnWeekday = (date, weekday) =>
    addDays(date, (weekday - getWeekday(date) + 7) % 7);

/** Returns `endDate` minus `startDate`: negative when `endDate` is earlier. */
export const countDaysBetween = (startDate, endDate) =>
    (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;

/** Returns each date from `startDate` through `endDate`. */
export const listDates = (startDate, endDate) =>
    Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, dayIndex) =>
        addDays(startDate, dayIndex),
    );

/** Returns the Monday and the Sunday of the week that contains `date`. */
export const getWeekRange = (date) => {
    const startDate = moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);
    return { startDate, endDate: addDays(startDate, 6) };
};

export const listWeekDates = (date) => {
    const { startDate, endDate } = getWeekRange(date);
    return listDates(startDate, endDate);
};

/** Both bounds are inclusive. A null `endDate` means that the range is open-ended. */
export const isDateInRange = (date, { startDate, endDate }) =>
    startDate <= date && (endDate === null || date <= endDate);

/** Returns the `YYYY-MM` month of `date`. */
export const toMonth = (date) => date.slice(0, 7);

export const addMonths = (month, monthCount) =>
    moment.utc(month).add(monthCount, 'months').format('YYYY-MM');

export const getMonthRange = (month) => ({
    startDate: `${month}-01`,
    endDate: moment.utc(month).endOf('month').format(DATE_FORMAT),
});

/** Returns the number of completed years on `date`. */
export const getAge = (birthDate, date) => moment.utc(date).diff(moment.utc(birthDate), 'years');

/** Converts `HH:mm` to minutes after midnight. */
export const toMinuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Converts minutes after midnight to `HH:mm`. */
export const toTimeOfDay = (minuteOfDay) => toInstant(minuteOfDay * MINUTE_MS).slice(11, 16);

/** Returns the `HH:mm` that is `minuteCount` after `time`, and at most 23:59. */
export const addMinutes = (time, minuteCount) =>
    toTimeOfDay(Math.min(toMinuteOfDay(time) + minuteCount, toMinuteOfDay('23:59')));
