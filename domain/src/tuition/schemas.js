import { z } from 'zod';

import {
    academyInputSchema,
    createTextSchema,
    createTypedIntegerSchema,
    dateSchema,
    idSchema,
    MAX_NAME_LENGTH,
    monthSchema,
    nameSchema,
    reasonSchema,
} from '../fields.js';
import { MANUAL_PAYMENT_METHODS } from './invoices.js';

const MAX_AMOUNT_KRW = 10_000_000;
const MAX_MEMO_LENGTH = 100;

const MAX_CHARGES_PER_CALL = 5000;
const MAX_PAYMENT_REF_LENGTH = 200;

export const amountSchema = createTypedIntegerSchema(1, MAX_AMOUNT_KRW, 'invalidAmount');

export const billingDaySchema = createTypedIntegerSchema(1, 31, 'invalidBillingDay');

export const chargeSchema = z.object({
    amountKrw: amountSchema,
    dueDate: dateSchema,
    memo: createTextSchema(MAX_MEMO_LENGTH).default(''),
});

/** An id in the form of `getMonthlyInvoiceId` would make billing skip that student and month. */
const customInvoiceIdSchema = idSchema.refine((id) => !/_\d{4}-\d{2}$/.test(id), 'idConflict');

export const createInvoiceSchema = academyInputSchema.extend({
    invoice: chargeSchema.extend({ id: customInvoiceIdSchema, studentId: idSchema }),
});

export const createClassInvoicesSchema = academyInputSchema.extend({
    charge: chargeSchema.extend({ id: idSchema, classId: idSchema }),
});

export const tuitionPlanSchema = z
    .object({
        monthlyFeeKrw: amountSchema,
        discountName: createTextSchema(MAX_NAME_LENGTH).default(''),
        discountKrw: createTypedIntegerSchema(0, MAX_AMOUNT_KRW, 'invalidAmount').default(0),
        billingDay: billingDaySchema,
    })
    .refine(({ monthlyFeeKrw, discountKrw }) => discountKrw < monthlyFeeKrw || discountKrw === 0, {
        path: ['discountKrw'],
        error: 'discountTooLarge',
    })
    .refine(({ discountName, discountKrw }) => discountKrw === 0 || discountName !== '', {
        path: ['discountName'],
        error: 'required',
    });

/** A null `plan` removes the student's plan. */
export const saveTuitionPlanSchema = academyInputSchema.extend({
    studentId: idSchema,
    plan: tuitionPlanSchema.nullable(),
});

export const billMonthSchema = academyInputSchema.extend({
    billingMonth: monthSchema,
    charges: z
        .array(z.object({ studentId: idSchema, amountKrw: amountSchema }))
        .min(1)
        .max(MAX_CHARGES_PER_CALL, 'tooMany'),
});

export const invoiceInputSchema = academyInputSchema.extend({ invoiceId: idSchema });

export const recordManualPaymentSchema = invoiceInputSchema.extend({
    method: z.enum(MANUAL_PAYMENT_METHODS),
});

export const revertManualPaymentSchema = invoiceInputSchema.extend({ reason: reasonSchema });

export const recordRefundSchema = invoiceInputSchema.extend({
    id: idSchema,
    amountKrw: amountSchema,
    reason: reasonSchema,
});

export const bankAccountSchema = z.object({
    bankName: nameSchema,
    accountNumber: z
        .string()
        .trim()
        .regex(/^\d[\d -]{5,28}\d$/, 'invalidAccountNumber'),
    holderName: nameSchema,
});

export const saveBankAccountSchema = academyInputSchema.extend({ bankAccount: bankAccountSchema });

export const startPaymentSchema = z.object({ invoiceId: idSchema });

export const confirmationSchema = z.object({
    attemptId: idSchema,
    outcome: z.enum(['approved', 'declined']),
    amountKrw: z.int(),
    paymentRef: z.string().min(1).max(MAX_PAYMENT_REF_LENGTH),
});
