export { getPaymentOptions } from './getPaymentOptions.js';
export { paymentCallbacks } from './paymentCallbacks.js';
export { startPayment } from './startPayment.js';
