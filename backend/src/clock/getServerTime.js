import { z } from 'zod';

import { defineCallable, SIGNED_IN } from '../core/defineCallable.js';

export const getServerTime = defineCallable({
    access: SIGNED_IN,
    schema: z.object({}),
    handle: (_input, { clock }) => ({ serverTimeMs: clock.now() }),
});
