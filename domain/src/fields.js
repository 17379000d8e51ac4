/** Field schemas shared by forms and callables. Each issue's message is an `errorCode`. */
import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;
export const MAX_REASON_LENGTH = 200;
export const MAX_NOTE_LENGTH = 500;
export const JOIN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 12;

const MAX_TYPED_CODE_LENGTH = 40;
const MAX_INSTANT_LENGTH = 40;
const SEPARATOR_PATTERN = /[\s().\-‐-―]/g;

const removeSeparators = (text) => text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');

/** Removes separators and replaces the country code +82 with the domestic prefix 0. */
export const normalizePhone = (text) => removeSeparators(text).replace(/^\+?820?/, '0');

/** Trimmed, NFC-normalized text that may be empty. */
export const createTextSchema = (maxLength) =>
    z.string('required').trim().normalize('NFC').max(maxLength, 'tooLong');

export const createRequiredTextSchema = (maxLength) =>
    createTextSchema(maxLength).min(1, 'required');

/** An array of at most `maxCount` ids. Duplicates are removed. */
export const createIdListSchema = (maxCount) =>
    z
        .array(idSchema)
        .max(maxCount, 'tooMany')
        .overwrite((ids) => [...new Set(ids)]);

/** An integer given as a number, or as typed digits with thousands separators. Empty text is 0. */
export const createTypedIntegerSchema = (minimum, maximum, errorCode) =>
    z.preprocess(
        (value) =>
            typeof value === 'string' && /^[\d,\s]{0,40}$/.test(value)
                ? Number(value.replace(/\D/g, ''))
                : value,
        z.int(errorCode).min(minimum, errorCode).max(maximum, errorCode),
    );

const createCodeSchema = (length, errorCode) =>
    z
        .string(errorCode)
        .max(MAX_TYPED_CODE_LENGTH, errorCode)
        .overwrite((text) => removeSeparators(text).toUpperCase())
        .regex(new RegExp(`^[A-Z0-9]{${length}}$`), errorCode);

/** Firestore reserves ids that start and end with two underscores. */
export const idSchema = z.string('required').regex(/^(?!__)[\w-]{1,128}$/, 'required');

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);

export const reasonSchema = createRequiredTextSchema(MAX_REASON_LENGTH);

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const phoneSchema = z
    .string('invalidPhone')
    .max(MAX_TYPED_CODE_LENGTH, 'invalidPhone')
    .overwrite(normalizePhone)
    .regex(/^010\d{8}$/, 'invalidPhone');

export const dateSchema = z.iso.date('invalidDate');

export const dateRangeSchema = z
    .object({ startDate: dateSchema, endDate: dateSchema })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
        path: ['endDate'],
        error: 'endDateBeforeStart',
    });

/** A date typed year first: 20190514, 2019.5.14 or 2019-05-14. */
export const typedDateSchema = z
    .string('invalidDate')
    .trim()
    .max(MAX_TYPED_CODE_LENGTH, 'invalidDate')
    .overwrite((text) =>
        text
            .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
            .replace(
                /^(\d{4})\D{1,2}(\d{1,2})\D{1,2}(\d{1,2})\D?$/,
                (_, year, month, day) =>
                    `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
            ),
    )
    .pipe(dateSchema);

export const monthSchema = z.string('invalidDate').regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'invalidDate');

export const timeSchema = z.iso.time({ precision: -1, error: 'invalidTime' });

/** Normalized to millisecond precision, so that instants compare as strings. */
export const instantSchema = z.iso
    .datetime({ offset: true })
    .max(MAX_INSTANT_LENGTH)
    .transform((instant) => new Date(instant).toISOString());

export const weekdaySchema = z.int().min(0).max(6);

export const joinCodeSchema = createCodeSchema(JOIN_CODE_LENGTH, 'invalidJoinCode');

export const inviteCodeSchema = createCodeSchema(INVITE_CODE_LENGTH, 'invalidInviteCode');

/** The base of every callable input that addresses one academy. */
export const academyInputSchema = z.object({ academyId: idSchema });

export const emptyInputSchema = z.object({});
