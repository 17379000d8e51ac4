import { joinDetails } from '@madang/domain/formatters';
import { isInvoiceOpen, isInvoicePayable } from '@madang/domain/tuition/invoices';
import { canRevertPayment, getRefundableKrw } from '@madang/domain/tuition/payments';
import { useNavigation } from '@react-navigation/native';

import {
    Button,
    Footer,
    Intro,
    LiveContent,
    Notice,
    Row,
    Screen,
    ScrollBody,
    Stack,
} from '../../../components';
import { queryInvoice } from '../../../src/api/tuition';
import { useSheet } from '../../../src/hooks/useSheet';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { describeInvoice } from '../../tuition/describeInvoice';
import InvoiceDetails from '../../tuition/InvoiceDetails';
import InvoicePill from '../../tuition/InvoicePill';
import ShareReceiptButton from '../../tuition/ShareReceiptButton';
import { useIsConfirmationOverdue } from '../../tuition/useIsConfirmationOverdue';
import {
    InvoiceCancellationSheet,
    ManualPaymentSheet,
    PendingResetSheet,
    RefundSheet,
    RevertSheet,
} from './invoiceSheets';

const SHEETS = {
    payment: ManualPaymentSheet,
    revert: RevertSheet,
    refund: RefundSheet,
    cancel: InvoiceCancellationSheet,
    reset: PendingResetSheet,
};

const InvoiceActions = ({ invoice }) => {
    const { t, formatKrw } = useText();
    const navigation = useNavigation();
    const sheet = useSheet();
    const isUnconfirmed = useIsConfirmationOverdue(invoice);
    const hasRefundDue = invoice.refundDueKrw > 0;
    const OpenSheet = SHEETS[sheet.name];
    const refundButtonProps = {
        label: t('tuition.recordRefund'),
        onPress: () => sheet.open('refund'),
    };

    const getMainButtonProps = () => {
        if (hasRefundDue) {
            return refundButtonProps;
        }
        return isInvoiceOpen(invoice)
            ? { label: t('tuition.recordPayment'), onPress: () => sheet.open('payment') }
            : { label: t('common.done'), onPress: navigation.goBack };
    };

    return (
        <>
            <ScrollBody>
                <Row>
                    <Stack isFlexible>
                        <Intro
                            caption={joinDetails(invoice.studentName, describeInvoice(invoice, t))}
                            title={formatKrw(invoice.amountKrw)}
                        />
                    </Stack>
                    <InvoicePill invoice={invoice} />
                </Row>
                {hasRefundDue && (
                    <Notice
                        tone="error"
                        icon="cash-refund"
                        message={t('assistant.refundDue.evidence', {
                            amountKrw: invoice.refundDueKrw,
                        })}
                    />
                )}
                {invoice.status === 'pending' && (
                    <Notice
                        tone="info"
                        icon="timer-sand"
                        message={t(
                            isUnconfirmed ? 'tuition.unconfirmedHint' : 'tuition.pendingHint',
                        )}
                    />
                )}
                <InvoiceDetails invoice={invoice} />
                {invoice.status === 'paid' && <ShareReceiptButton invoice={invoice} />}
                {getRefundableKrw(invoice) > 0 && !hasRefundDue && (
                    <Button variant="secondary" {...refundButtonProps} />
                )}
                {canRevertPayment(invoice) && (
                    <Button
                        variant="destructiveText"
                        label={t('tuition.revert')}
                        onPress={() => sheet.open('revert')}
                    />
                )}
                {isUnconfirmed && (
                    <Button
                        variant="secondary"
                        label={t('tuition.reset')}
                        onPress={() => sheet.open('reset')}
                    />
                )}
                {isInvoicePayable(invoice) && (
                    <Button
                        variant="destructiveText"
                        label={t('tuition.cancel')}
                        onPress={() => sheet.open('cancel')}
                    />
                )}
            </ScrollBody>
            <Footer>
                <Button {...getMainButtonProps()} />
            </Footer>
            {OpenSheet && <OpenSheet invoice={invoice} onClose={sheet.close} />}
        </>
    );
};

const InvoiceScreen = ({ route }) => {
    const { t } = useText();
    const subscription = useSubscription({ invoice: queryInvoice(route.params.invoiceId) });
    return (
        <Screen title={t('tuition.invoice')}>
            <LiveContent subscription={subscription} recordName="invoice">
                {(data) => <InvoiceActions {...data} />}
            </LiveContent>
        </Screen>
    );
};

export default InvoiceScreen;
