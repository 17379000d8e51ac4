import { z } from 'zod';

import {
    academyInputSchema,
    createTextSchema,
    createTypedIntegerSchema,
    dateRangeSchema,
    dateSchema,
    idSchema,
    MAX_NAME_LENGTH,
    nameSchema,
    noteSchema,
    reasonSchema,
    timeSchema,
    weekdaySchema,
} from '../fields.js';

const MIN_CAPACITY = 1;
const MAX_CAPACITY = 100;

const MAX_CLASSES_PER_CALL = 100;

const classFields = {
    title: nameSchema,
    program: nameSchema,
    instructorId: idSchema,
    start: timeSchema,
    end: timeSchema,
    room: createTextSchema(MAX_NAME_LENGTH).default(''),
    capacity: createTypedIntegerSchema(MIN_CAPACITY, MAX_CAPACITY, 'invalidCapacity'),
    planNote: noteSchema.default(''),
};

const endAfterStartCheck = z.refine(({ start, end }) => start < end, {
    path: ['end'],
    error: 'endBeforeStart',
});

export const classSessionSchema = z
    .object({ ...classFields, id: idSchema, weekday: weekdaySchema })
    .check(endAfterStartCheck);

/** The edit sheet creates one class for each of `weekdays`. */
export const classFormSchema = z
    .object({ ...classFields, weekdays: z.array(weekdaySchema).min(1, 'weekdayRequired') })
    .check(endAfterStartCheck);

export const saveClassSessionsSchema = academyInputSchema.extend({
    classSessions: z.array(classSessionSchema).min(1).max(MAX_CLASSES_PER_CALL, 'tooMany'),
});

export const deleteClassSessionSchema = academyInputSchema.extend({ classId: idSchema });

export const cancellationFormSchema = dateRangeSchema.safeExtend({ reason: reasonSchema });

export const classCancellationFormSchema = z.object({ date: dateSchema, reason: reasonSchema });

/** A null `classId` closes the whole academy. */
export const createCancellationSchema = academyInputSchema.extend({
    cancellation: cancellationFormSchema.safeExtend({ id: idSchema, classId: idSchema.nullable() }),
});

export const deleteCancellationSchema = academyInputSchema.extend({ cancellationId: idSchema });
