import { z } from 'zod';

import {
    academyInputSchema,
    createIdListSchema,
    dateRangeSchema,
    dateSchema,
    idSchema,
    nameSchema,
    noteSchema,
    phoneSchema,
    typedDateSchema,
} from '../fields.js';
import { GENDERS, MAX_STUDENT_CLASS_COUNT } from './student.js';

export const MAX_CONTACT_COUNT = 4;

const MAX_LEAVE_COUNT = 50;
const MIN_BIRTH_DATE = '1900-01-01';

const classIdsSchema = createIdListSchema(MAX_STUDENT_CLASS_COUNT);

/** Guardians without an account. The server maintains the contacts of those who have one. */
const contactsSchema = z
    .array(z.object({ name: nameSchema, phone: phoneSchema }))
    .max(MAX_CONTACT_COUNT, 'tooMany');

/** A student added by an operator may be of any age. */
export const createBirthDateSchema = (today) =>
    typedDateSchema.refine((date) => MIN_BIRTH_DATE <= date && date < today, 'birthDateNotPast');

export const createStudentFormSchema = (today) =>
    z.object({
        name: nameSchema,
        birthDate: createBirthDateSchema(today),
        gender: z.enum(GENDERS),
        classIds: classIdsSchema,
        contacts: contactsSchema,
        careNote: noteSchema,
    });

export const classChangeSchema = z.object({ classIds: classIdsSchema, effectiveDate: dateSchema });

/** An omitted optional field keeps its stored value. */
export const saveStudentSchema = academyInputSchema.extend({
    student: z.object({
        id: idSchema,
        name: nameSchema,
        birthDate: typedDateSchema,
        classIds: classIdsSchema,
        gender: z.enum(GENDERS).optional(),
        contacts: contactsSchema.optional(),
        careNote: noteSchema.optional(),
        leaves: z.array(dateRangeSchema).max(MAX_LEAVE_COUNT, 'tooMany').optional(),
        shuttleStopId: idSchema.nullable().optional(),
        toHomeStopId: idSchema.nullable().optional(),
    }),
    effectiveDate: dateSchema.nullish(),
});

export const studentInputSchema = academyInputSchema.extend({ studentId: idSchema });

export const reenrollStudentSchema = studentInputSchema.extend(classChangeSchema.shape);

export const removeGuardianSchema = studentInputSchema.extend({ guardianId: idSchema });
