import { z } from 'zod';

import { academyInputSchema, createTextSchema, nameSchema, phoneSchema } from '../fields.js';
import { createBirthDateSchema } from '../students/schemas.js';
import { amountSchema, billingDaySchema } from '../tuition/schemas.js';

export const MAX_ROSTER_ROW_COUNT = 5000;
export const MAX_ROWS_PER_CALL = 500;

export const REQUIRED_ROSTER_FIELDS = ['name', 'birthDate', 'parentName', 'parentPhone'];
export const ROSTER_FIELDS = [
    ...REQUIRED_ROSTER_FIELDS,
    'classes',
    'monthlyFeeKrw',
    'billingDay',
    'stop',
];

const MAX_LABELS_LENGTH = 1200;

/** `classes` and `stop` hold labels, which `planImport` resolves. */
export const createRosterRowSchema = (today) =>
    z.object({
        name: nameSchema,
        birthDate: createBirthDateSchema(today),
        parentName: nameSchema,
        parentPhone: phoneSchema,
        classes: createTextSchema(MAX_LABELS_LENGTH).optional(),
        monthlyFeeKrw: amountSchema.optional(),
        billingDay: billingDaySchema.optional(),
        stop: createTextSchema(MAX_LABELS_LENGTH).optional(),
    });

/** The handler parses each of `rows` with `createRosterRowSchema`, which needs the date. */
export const importStudentsSchema = academyInputSchema.extend({
    rows: z.array(z.unknown()).min(1).max(MAX_ROWS_PER_CALL, 'tooMany'),
});
