import { randomUUID } from 'node:crypto';

import { getCurrentInstant } from '@madang/domain/dates';
import { getMemberId } from '@madang/domain/members/roles';
import { isInvoicePayable } from '@madang/domain/tuition/invoices';
import { startPaymentSchema } from '@madang/domain/tuition/schemas';
import { HttpsError } from 'firebase-functions/https';

import { readAcademy } from '../academies/readAcademy.js';
import { createPermissionError, defineCallable, SIGNED_IN } from '../core/defineCallable.js';
import { findAcademyDocument } from '../core/documents.js';
import { logError } from '../core/logError.js';
import { createStatusError } from '../tuition/createStatusError.js';
import { PAYMENT_FUNCTION_OPTIONS } from './functionOptions.js';

/** Returns the caller's member document if they are a guardian of the invoice's student. */
const findPayer = async ({ db, transaction, caller }, invoice) => {
    if (!invoice?.studentId) {
        return undefined;
    }
    const scope = { db, transaction, academyId: invoice.academyId };
    const student = await findAcademyDocument(scope, 'students', invoice.studentId);
    return student?.guardianIds.includes(caller.authUserId)
        ? findAcademyDocument(scope, 'members', getMemberId(invoice.academyId, caller.authUserId))
        : undefined;
};

/** Stores a new attempt for the invoice's amount, and returns the order for the provider. */
const createAttempt = async (scope, invoiceId) => {
    const { db, clock, caller, transaction } = scope;
    const invoiceReference = db.doc(`invoices/${invoiceId}`);
    const invoice = (await transaction.get(invoiceReference)).data();
    const payer = await findPayer(scope, invoice);
    if (!payer) {
        throw createPermissionError(
            `authUserId=${caller.authUserId} cannot pay invoiceId=${invoiceId}`,
        );
    }
    if (!isInvoicePayable(invoice)) {
        throw createStatusError(invoice);
    }
    const { academyId, amountKrw } = invoice;
    const academy = await readAcademy({ db, academyId });

    const attemptId = randomUUID();
    transaction.create(db.doc(`paymentAttempts/${attemptId}`), {
        id: attemptId,
        academyId,
        invoiceId,
        amountKrw,
        status: 'started',
        paymentRef: null,
        createdAt: getCurrentInstant(clock),
    });
    transaction.update(invoiceReference, { attemptId });
    return { attemptId, amountKrw, academyId, academyName: academy.name, language: payer.locale };
};

const createUnavailableError = (message) =>
    new HttpsError('failed-precondition', message, { errorCode: 'paymentUnavailable' });

export const startPayment = defineCallable({
    access: SIGNED_IN,
    schema: startPaymentSchema,
    options: PAYMENT_FUNCTION_OPTIONS,
    handle: async ({ invoiceId }, context) => {
        const { db, paymentProvider } = context;
        if (!paymentProvider) {
            throw createUnavailableError('PAYMENT_CHECKOUT_URL is not configured');
        }
        const order = await db.runTransaction((transaction) =>
            createAttempt({ ...context, transaction }, invoiceId),
        );

        try {
            return await paymentProvider.createCheckout(order);
        } catch (error) {
            logError(`Checkout failed for invoiceId=${invoiceId}`, error);
            throw createUnavailableError(
                `The provider created no checkout for invoiceId=${invoiceId}`,
            );
        }
    },
});
