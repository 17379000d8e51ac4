import { emptyInputSchema } from '@madang/domain/fields';

import { defineCallable, SIGNED_IN } from '../core/defineCallable.js';
import { PAYMENT_FUNCTION_OPTIONS } from './functionOptions.js';

export const getPaymentOptions = defineCallable({
    access: SIGNED_IN,
    schema: emptyInputSchema,
    options: PAYMENT_FUNCTION_OPTIONS,
    handle: (_input, { paymentProvider }) => ({ canPayOnline: Boolean(paymentProvider) }),
});
