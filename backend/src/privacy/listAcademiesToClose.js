import { emptyInputSchema } from '@madang/domain/fields';

import { defineCallable, SIGNED_IN } from '../core/defineCallable.js';
import { readMemberships } from '../members/readMemberships.js';
import { readSolelyOperatedAcademies } from './memberships.js';

/** Lists the academies that the caller must hand over or close before `requestDeletion`. */
export const listAcademiesToClose = defineCallable({
    access: SIGNED_IN,
    schema: emptyInputSchema,
    handle: async (_input, context) => {
        const memberships = await readMemberships(context, context.caller.authUserId);
        const academies = await readSolelyOperatedAcademies(context, memberships);
        return { academies: academies.map(({ id, name }) => ({ id, name })) };
    },
});
