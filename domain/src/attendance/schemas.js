import { z } from 'zod';

import { academyInputSchema, dateSchema, idSchema, instantSchema } from '../fields.js';
import { ATTENDANCE_STATES, GUEST_KINDS } from './states.js';

export const MAX_MARKS_PER_CALL = 200;

const markSchema = z.object({
    classId: idSchema,
    date: dateSchema,
    studentId: idSchema,
    state: z.enum(ATTENDANCE_STATES),
    markedAt: instantSchema,
    kind: z.enum(GUEST_KINDS).optional(),
});

export const guestFormSchema = markSchema.pick({ classId: true, studentId: true, kind: true });

export const generateAttendanceRowsSchema = academyInputSchema.extend({ date: dateSchema });

export const saveAttendanceMarksSchema = academyInputSchema.extend({
    marks: z.array(markSchema).min(1).max(MAX_MARKS_PER_CALL, 'tooMany'),
});

export const bookMakeUpSchema = academyInputSchema.extend({
    studentId: idSchema,
    absence: z.object({ classId: idSchema, date: dateSchema }),
    classId: idSchema,
    date: dateSchema,
});

export const cancelMakeUpSchema = academyInputSchema.extend({ attendanceId: idSchema });
