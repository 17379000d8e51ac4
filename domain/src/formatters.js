import moment from 'moment';
import 'moment/locale/ko.js';

import { toKoreaDate, toKoreaTime } from './dates.js';

const PATTERNS = {
    en: {
        date: 'MMM D, YYYY',
        monthDay: 'MMM D',
        dateWithWeekday: 'dddd, MMMM D',
        month: 'MMMM YYYY',
        shortMonth: 'MMM YYYY',
    },
    ko: {
        date: 'YYYY년 M월 D일',
        monthDay: 'M월 D일',
        dateWithWeekday: 'M월 D일 dddd',
        month: 'YYYY년 M월',
        shortMonth: 'YYYY년 M월',
    },
};

const numberFormat = new Intl.NumberFormat('en-US');

export const formatPhone = (phone) => phone.replace(/^(\d{3})(\d{4})(\d{4})$/, '$1-$2-$3');

/** Adds thousands separators to typed digits. Other text is unchanged, so that it fails validation. */
export const formatTypedAmount = (text) =>
    /^[\d,]+$/.test(text) ? text.replaceAll(',', '').replace(/\B(?=(\d{3})+$)/g, ',') : text;

/** Splits `inviteCode` into groups of four characters. `inviteCodeSchema` removes the hyphens. */
export const formatInviteCode = (inviteCode) => inviteCode.match(/.{1,4}/g).join('-');

/** Joins the non-empty `parts` of a summary line. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Returns the display formatters of `language`. Instants are shown in Korean time. */
export const createFormatters = (language) => {
    const patterns = PATTERNS[language];
    const applyPattern = (date, pattern) => moment.utc(date).locale(language).format(pattern);
    const formatMonthDay = (date) => applyPattern(date, patterns.monthDay);
    const formatShortWeekday = (weekday) => moment.localeData(language).weekdaysShort()[weekday];
    const formatTimeRange = ({ start, end }) => (end ? `${start}–${end}` : start);

    return {
        formatDate: (date) => applyPattern(date, patterns.date),
        formatMonthDay,
        formatDateWithWeekday: (date) => applyPattern(date, patterns.dateWithWeekday),
        formatMonth: (month) => applyPattern(month, patterns.month),
        formatMonthName: (month) => applyPattern(month, 'MMMM'),
        formatShortMonth: (month) => applyPattern(month, patterns.shortMonth),
        formatDateRange: ({ startDate, endDate }) =>
            [...new Set([startDate, endDate])].map(formatMonthDay).join(' – '),
        formatDateTime: (instant) =>
            `${formatMonthDay(toKoreaDate(instant))} ${toKoreaTime(instant)}`,
        /** An `instant` after `nowMs`, which clock skew produces, is shown as the present. */
        formatElapsedTime: (instant, nowMs) =>
            moment(Math.min(Date.parse(instant), nowMs))
                .locale(language)
                .from(nowMs),
        formatWeekday: (weekday) => moment.localeData(language).weekdays()[weekday],
        formatShortWeekday,
        formatTimeRange,
        formatWeeklyTime: (slot) => `${formatShortWeekday(slot.weekday)} ${formatTimeRange(slot)}`,
        formatKrw: (amountKrw) =>
            language === 'ko'
                ? `${numberFormat.format(amountKrw)}원`
                : `₩${numberFormat.format(amountKrw)}`,
    };
};
