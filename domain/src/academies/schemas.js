import { z } from 'zod';

import { idSchema, joinCodeSchema, nameSchema, phoneSchema } from '../fields.js';
import { LANGUAGES } from '../languages.js';

export const MAX_PROGRAM_COUNT = 20;

export const programsSchema = z
    .array(nameSchema)
    .min(1, 'programRequired')
    .max(MAX_PROGRAM_COUNT, 'tooMany')
    .overwrite((programs) => [...new Set(programs)]);

export const registerAcademySchema = z.object({
    id: idSchema,
    name: nameSchema,
    programs: programsSchema,
    operatorName: nameSchema,
    operatorPhone: phoneSchema,
    locale: z.enum(LANGUAGES).default('ko'),
});

export const getAcademyByJoinCodeSchema = z.object({ joinCode: joinCodeSchema });
