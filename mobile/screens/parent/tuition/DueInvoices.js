import { joinDetails } from '@madang/domain/formatters';
import { getGivenName } from '@madang/domain/names';
import { countOverdueDays, isInvoicePayable } from '@madang/domain/tuition/invoices';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';

import { Button, MenuRow, RowGroup } from '../../../components';
import { queryPaymentOptions } from '../../../src/api/tuition';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { describeInvoice } from '../../tuition/describeInvoice';
import InvoiceRow from '../../tuition/InvoiceRow';

const PayableRow = ({ invoice }) => {
    const { t, formatKrw } = useText();
    const navigation = useNavigation();
    const { data } = useSubscription({ options: queryPaymentOptions() });
    const overdueDayCount = countOverdueDays(invoice, useToday());
    const hasFailed = invoice.status === 'failed';
    const dueText =
        overdueDayCount > 0
            ? t('tuition.overdueDays', { count: overdueDayCount })
            : t('tuition.dueOn', { date: invoice.dueDate });
    const openInvoice = (startsCheckout) =>
        navigation.navigate('Payment', { invoiceId: invoice.id, startsCheckout });

    return (
        <MenuRow
            icon="wallet-outline"
            tone={hasFailed || overdueDayCount > 0 ? 'error' : 'warning'}
            title={formatKrw(invoice.amountKrw)}
            subtitle={`${joinDetails(getGivenName(invoice.studentName), describeInvoice(invoice, t))}\n${hasFailed ? t('payment.failed.title') : dueText}`}
            controls={
                <Button
                    isSmall
                    label={t(
                        data?.options.canPayOnline === false ? 'payment.howToPay' : 'payment.pay',
                    )}
                    onPress={() => openInvoice(true)}
                />
            }
            onPress={() => openInvoice(false)}
        />
    );
};

const DueInvoices = ({ invoices }) => (
    <RowGroup>
        {sortBy(invoices, ['dueDate', 'studentName']).map((invoice) =>
            isInvoicePayable(invoice) ? (
                <PayableRow key={invoice.id} invoice={invoice} />
            ) : (
                <InvoiceRow key={invoice.id} invoice={invoice} />
            ),
        )}
    </RowGroup>
);

export default DueInvoices;
