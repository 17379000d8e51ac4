/** The options of each function that uses `paymentProvider`. */
export const PAYMENT_FUNCTION_OPTIONS = { secrets: ['PAYMENT_SECRET'] };
