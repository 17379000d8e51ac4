/** Rewrites the spellings found in spreadsheets into those that the row schema accepts. */
import { addDays } from '@madang/domain/dates';
import { normalizePhone, typedDateSchema } from '@madang/domain/fields';
import { createRosterRowSchema, ROSTER_FIELDS } from '@madang/domain/roster/schemas';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';

const EXCEL_EPOCH_DATE = '1899-12-30';
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const LAST_BILLING_DAY = 31;

/** A smaller fee was probably written in units of 10,000 won. */
const MIN_UNAMBIGUOUS_FEE_KRW = 1000;

/** Returns each `[year, month, day]` that `text` can mean. Some may be impossible dates. */
const listDateReadings = (text) => {
    if (/^\d{8}$/.test(text)) {
        return [[text.slice(0, 4), text.slice(4, 6), text.slice(6)]];
    }
    if (/^\d{6}$/.test(text)) {
        return [text.match(/../g)];
    }
    // Excel's serial number, or YYMMDD without its leading zero.
    if (/^\d{5}$/.test(text)) {
        return [addDays(EXCEL_EPOCH_DATE, Number(text)).split('-'), `0${text}`.match(/../g)];
    }

    const numbers = text.replace(/\d{1,2}:\d{2}.*/, '').match(/\d+/g) ?? [];
    const [first, second, third] = numbers;
    const month = MONTH_NAMES.findIndex((name) => text.toLowerCase().includes(name)) + 1;
    if (numbers.length === 2 && month > 0) {
        return [[second, month, first]];
    }
    if (numbers.length !== 3) {
        return [];
    }
    // Koreans write the year first. Only slashes or a final full year suggest another order.
    const canEndWithYear = text.includes('/') || third.length === 4;
    return canEndWithYear ? [numbers, [third, first, second], [third, second, first]] : [numbers];
};

/** A two-digit year is the latest such year that is not after `today`. */
const expandYear = (year, today) =>
    year.length === 2 ? `${year <= today.slice(2, 4) ? 20 : 19}${year}` : year;

const convertBirthDate = (text, context, today) => {
    const dates = listDateReadings(text)
        .map(([year, month, day]) => `${expandYear(year, today)}-${month}-${day}`)
        .flatMap((date) => typedDateSchema.safeParse(date).data ?? []);
    const pastDates = uniq(dates.filter((date) => date < today));
    if (pastDates.length > 1) {
        context.addIssue('ambiguousDate');
    }
    return pastDates[0] ?? dates[0] ?? '';
};

/** A number cell drops the leading zero. Exporters keep it with an apostrophe or with ="…". */
const convertPhone = (text) =>
    normalizePhone(text.replace(/[='"]/g, '')).replace(/^(?=10\d{8}$)/, '0');

/** Reads 150,000원, ₩150000, 15만원 and 15만 5천. CP949 stores the won sign as a backslash. */
const convertFee = (text, context) => {
    const amountText = text.replace(/[\s,₩\\원]|won|krw/gi, '');
    const match = amountText.match(/^(?:([\d.]+)만)?(?:([\d.]+)천)?(\d[\d.e+]*)?$/i);
    if (!match) {
        return NaN;
    }
    const [, tenThousands = 0, thousands = 0, ones = 0] = match;
    const feeKrw = Math.round(tenThousands * 10_000 + thousands * 1000) + Number(ones);
    if (ones > 0 && ones < MIN_UNAMBIGUOUS_FEE_KRW) {
        context.addIssue('ambiguousAmount');
    }
    return feeKrw === 0 ? undefined : feeKrw;
};

const convertBillingDay = (text) =>
    /말일|월말/.test(text) ? LAST_BILLING_DAY : text.replace(/^매[월달]|(일|st|nd|rd|th)$/g, '');

const CONVERTERS = {
    birthDate: convertBirthDate,
    parentPhone: convertPhone,
    monthlyFeeKrw: convertFee,
    billingDay: convertBillingDay,
};

/** Returns a function from a row's text by field to `{ row, errors }`. `row` has the valid values. */
export const createRowParser = (today) => {
    const cellSchemas = mapValues(createRosterRowSchema(today).shape, (schema, field) =>
        z.preprocess((text, context) => {
            const convert = CONVERTERS[field];
            return text && convert ? convert(text.normalize('NFKC'), context, today) : text;
        }, schema),
    );

    return (texts) => {
        const row = {};
        const errors = [];
        for (const field of ROSTER_FIELDS) {
            const value = texts[field];
            const isEmpty = value === '' || value === '-';
            const { data, error } = cellSchemas[field].safeParse(isEmpty ? undefined : value);
            if (error) {
                errors.push({
                    field,
                    reason: isEmpty ? 'required' : error.issues[0].message,
                    value,
                });
            } else if (data !== undefined) {
                row[field] = data;
            }
        }
        return { row, errors };
    };
};
