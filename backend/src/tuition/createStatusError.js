import { HttpsError } from 'firebase-functions/https';

const ERROR_CODES_BY_STATUS = {
    paid: 'invoicePaid',
    cancelled: 'invoiceCancelled',
    pending: 'paymentPending',
};

/** Returns the refusal of an action that the status of `invoice` does not allow. */
export const createStatusError = (
    { id, status, method },
    errorCode = ERROR_CODES_BY_STATUS[status],
) =>
    new HttpsError(
        'failed-precondition',
        `invoiceId=${id} has status=${status}, method=${method}`,
        { errorCode },
    );
