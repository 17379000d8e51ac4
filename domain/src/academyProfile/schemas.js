import { z } from 'zod';

import { programsSchema } from '../academies/schemas.js';
import { academyInputSchema, nameSchema } from '../fields.js';

export const academyProfileSchema = z.object({ name: nameSchema, programs: programsSchema });

export const saveAcademyProfileSchema = academyInputSchema.extend(academyProfileSchema.shape);
