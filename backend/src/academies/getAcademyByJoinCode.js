import { getAcademyByJoinCodeSchema } from '@madang/domain/academies/schemas';

import { defineCallable, PUBLIC } from '../core/defineCallable.js';
import { requireAcademyByJoinCode } from './joinCodes.js';

export const getAcademyByJoinCode = defineCallable({
    access: PUBLIC,
    schema: getAcademyByJoinCodeSchema,
    rateLimit: { name: 'joinCodeLookup', maxCallCount: 600 },
    handle: async ({ joinCode }, context) => {
        const { name, programs } = await requireAcademyByJoinCode(context, joinCode);
        return { name, programs };
    },
});
