export { billMonth } from './billMonth.js';
export { createClassInvoices } from './createClassInvoices.js';
export { createInvoice } from './createInvoice.js';
export {
    cancelInvoice,
    recordManualPayment,
    resetPendingInvoice,
    revertManualPayment,
} from './invoiceChanges.js';
export { recordRefund } from './recordRefund.js';
export { remindUnpaid } from './remindUnpaid.js';
export { saveBankAccount } from './saveBankAccount.js';
export { saveTuitionPlan } from './saveTuitionPlan.js';
