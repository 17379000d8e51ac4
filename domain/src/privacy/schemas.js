import { z } from 'zod';

import { idSchema, nameSchema } from '../fields.js';

const MAX_CLOSURE_COUNT = 20;

/** `closures` confirms, by its typed name, each academy that closes with its last operator. */
export const requestDeletionSchema = z.object({
    includesChildren: z.boolean().default(false),
    closures: z
        .array(z.object({ academyId: idSchema, typedName: nameSchema }))
        .max(MAX_CLOSURE_COUNT, 'tooMany')
        .default([]),
});
