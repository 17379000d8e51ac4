import { isInvoicePayable } from '@madang/domain/tuition/invoices';

import { HintText, Notice, ScrollBody, Section, StateMessage } from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useText } from '../../../src/hooks/useText';
import BankAccountCard from '../../tuition/BankAccountCard';
import InvoiceDetails from '../../tuition/InvoiceDetails';
import { useIsConfirmationOverdue } from '../../tuition/useIsConfirmationOverdue';

const APPEARANCE_BY_RESULT = {
    unpaid: { icon: 'wallet-outline', tone: 'warning' },
    pending: { icon: 'timer-sand', tone: 'info' },
    unconfirmed: { icon: 'help', tone: 'warning' },
    paid: { icon: 'check-bold', tone: 'success' },
    failed: { icon: 'credit-card-off-outline', tone: 'error' },
    cancelled: { icon: 'cancel', tone: 'neutral' },
};

/** The state of `invoice` as the server has it, with its details and the ways to pay it. */
const PaymentResult = ({ invoice, canPayOnline }) => {
    const { t } = useText();
    const { academy } = useMembership();
    const result = useIsConfirmationOverdue(invoice) ? 'unconfirmed' : invoice.status;
    const values = {
        academyName: academy.name,
        amountKrw: invoice.amountKrw,
        date: invoice.dueDate,
    };
    const isPayable = isInvoicePayable(invoice);

    return (
        <ScrollBody>
            <StateMessage
                {...APPEARANCE_BY_RESULT[result]}
                title={t(`payment.${result}.title`, values)}
                message={t(`payment.${result}.message`, values)}
            />
            {isPayable && !canPayOnline && !academy.bankAccount && (
                <Notice
                    tone="info"
                    icon="information-outline"
                    message={t('payment.payAtAcademy')}
                />
            )}
            <InvoiceDetails invoice={invoice} />
            {isPayable && academy.bankAccount && (
                <Section title={t('payment.bankTransfer')}>
                    <BankAccountCard bankAccount={academy.bankAccount} />
                    <HintText>{t('payment.bankTransferHint')}</HintText>
                </Section>
            )}
        </ScrollBody>
    );
};

export default PaymentResult;
