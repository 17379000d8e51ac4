/** The sheets of an operator's actions on one invoice. */
import { joinDetails } from '@madang/domain/formatters';
import { MANUAL_PAYMENT_METHODS } from '@madang/domain/tuition/invoices';
import { getRefundableKrw } from '@madang/domain/tuition/payments';
import {
    recordManualPaymentSchema,
    recordRefundSchema,
    revertManualPaymentSchema,
} from '@madang/domain/tuition/schemas';

import { AmountField, ChipField, ConfirmSheet, FormSheet, TextField } from '../../../components';
import {
    cancelInvoice,
    recordManualPayment,
    recordRefund,
    resetPendingInvoice,
    revertManualPayment,
} from '../../../src/api/tuition';
import { useDraftId } from '../../../src/hooks/useDraft';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';

const paymentFormSchema = recordManualPaymentSchema.pick({ method: true });
const revertFormSchema = revertManualPaymentSchema.pick({ reason: true });
const refundFormSchema = recordRefundSchema.pick({ amountKrw: true, reason: true });

const buildInput = ({ academyId, id }, values) => ({ ...values, academyId, invoiceId: id });

export const ManualPaymentSheet = ({ invoice, onClose }) => {
    const { t, formatKrw } = useText();
    const form = useSchemaForm(paymentFormSchema, { method: 'cash' });
    return (
        <FormSheet
            title={t('tuition.recordPayment')}
            message={joinDetails(invoice.studentName, formatKrw(invoice.amountKrw))}
            form={form}
            perform={recordManualPayment}
            buildInput={(values) => buildInput(invoice, values)}
            submitLabel={t('tuition.markPaid')}
            successMessage={t('tuition.paymentRecorded')}
            onClose={onClose}
        >
            <ChipField
                control={form.control}
                name="method"
                label={t('tuition.method')}
                options={MANUAL_PAYMENT_METHODS.map((value) => ({
                    value,
                    label: t(`tuition.methods.${value}`),
                }))}
            />
        </FormSheet>
    );
};

export const RevertSheet = ({ invoice, onClose }) => {
    const { t } = useText();
    const form = useSchemaForm(revertFormSchema, { reason: '' });
    return (
        <FormSheet
            title={t('tuition.revert')}
            message={t('tuition.revertHint', { receiptNumber: invoice.receiptNumber })}
            form={form}
            perform={revertManualPayment}
            buildInput={(values) => buildInput(invoice, values)}
            submitLabel={t('tuition.revert')}
            submitVariant="destructive"
            onClose={onClose}
        >
            <TextField control={form.control} name="reason" label={t('fields.reason')} />
        </FormSheet>
    );
};

export const RefundSheet = ({ invoice, onClose }) => {
    const { t } = useText();
    const id = useDraftId();
    const form = useSchemaForm(refundFormSchema, {
        amountKrw: String(getRefundableKrw(invoice)),
        reason: '',
    });
    return (
        <FormSheet
            title={t('tuition.recordRefund')}
            message={t('tuition.refundHint')}
            form={form}
            perform={recordRefund}
            buildInput={(values) => buildInput(invoice, { ...values, id })}
            submitLabel={t('tuition.recordRefund')}
            onClose={onClose}
        >
            <AmountField control={form.control} name="amountKrw" label={t('tuition.amount')} />
            <TextField control={form.control} name="reason" label={t('fields.reason')} />
        </FormSheet>
    );
};

export const InvoiceCancellationSheet = ({ invoice, onClose }) => {
    const { t } = useText();
    return (
        <ConfirmSheet
            title={t('tuition.cancelTitle')}
            message={t('tuition.cancelMessage', {
                name: invoice.studentName,
                amountKrw: invoice.amountKrw,
            })}
            confirmLabel={t('tuition.cancel')}
            perform={cancelInvoice}
            input={buildInput(invoice)}
            successMessage={t('tuition.cancelled')}
            onClose={onClose}
        />
    );
};

export const PendingResetSheet = ({ invoice, onClose }) => {
    const { t } = useText();
    return (
        <ConfirmSheet
            title={t('tuition.resetTitle')}
            message={t('tuition.resetMessage', { name: invoice.studentName })}
            variant="primary"
            confirmLabel={t('tuition.reset')}
            perform={resetPendingInvoice}
            input={buildInput(invoice)}
            successMessage={t('common.saved')}
            onClose={onClose}
        />
    );
};
