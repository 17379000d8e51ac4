import { emptyInputSchema } from '@madang/domain/fields';

import { defineCallable, SIGNED_IN } from '../core/defineCallable.js';

export const getServerTime = defineCallable({
    access: SIGNED_IN,
    schema: emptyInputSchema,
    handle: (_input, { clock }) => ({ serverTimeMs: clock.now() }),
});
