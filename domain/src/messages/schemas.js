/** Documents that their author writes directly. firestore.rules repeats these limits. */
import { z } from 'zod';

import {
    createIdListSchema,
    createRequiredTextSchema,
    createTextSchema,
    dateRangeSchema,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_REASON_LENGTH,
} from '../fields.js';

export const ABSENCE_KINDS = ['absent', 'notRiding'];
export const AUDIENCES = ['academy', 'program', 'class'];

const MAX_TITLE_LENGTH = 60;
const MAX_ANNOUNCEMENT_LENGTH = 2000;

const MAX_REPORTED_STUDENT_COUNT = 10;

export const absenceFormSchema = dateRangeSchema.safeExtend({
    studentIds: createIdListSchema(MAX_REPORTED_STUDENT_COUNT).min(1, 'childRequired'),
    kind: z.enum(ABSENCE_KINDS),
    reason: createTextSchema(MAX_REASON_LENGTH),
});

/** `audienceId` is a program's name or a class's id, and null for the whole academy. */
export const announcementFormSchema = z
    .object({
        audience: z.enum(AUDIENCES),
        audienceId: z.string().nullable(),
        title: createRequiredTextSchema(MAX_TITLE_LENGTH),
        body: createRequiredTextSchema(MAX_ANNOUNCEMENT_LENGTH),
    })
    .refine(({ audience, audienceId }) => (audience === 'academy') === (audienceId === null), {
        path: ['audienceId'],
        error: 'selectionRequired',
    });

export const progressNoteFormSchema = z.object({
    body: createRequiredTextSchema(MAX_NOTE_LENGTH),
    milestone: createTextSchema(MAX_NAME_LENGTH),
});
