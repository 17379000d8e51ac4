import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import {
    Button,
    HeroCard,
    LiveContent,
    RowGroup,
    ScrollBody,
    Section,
    StateMessage,
    TabScreen,
} from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useStudentInvoices } from '../../../src/hooks/useStudentInvoices';
import { useText } from '../../../src/hooks/useText';
import InvoiceRow from '../../tuition/InvoiceRow';
import DueInvoices from './DueInvoices';

const ParentTuitionScreen = () => {
    const { t, formatKrw } = useText();
    const { subscription, loadMore } = useStudentInvoices(useMembership().ownChildren);

    const renderInvoices = ({ openInvoices, paidInvoices }) => {
        if (openInvoices.length + paidInvoices.length === 0) {
            return (
                <StateMessage
                    icon="wallet-outline"
                    title={t('payment.empty')}
                    message={t('payment.emptyHint')}
                />
            );
        }
        return (
            <ScrollBody>
                <HeroCard
                    caption={t('payment.totalDue')}
                    title={
                        openInvoices.length > 0
                            ? formatKrw(sumBy(openInvoices, 'amountKrw'))
                            : t('payment.nothingDue')
                    }
                />
                {openInvoices.length > 0 && (
                    <Section title={t('payment.toPay')}>
                        <DueInvoices invoices={openInvoices} />
                    </Section>
                )}
                {paidInvoices.length > 0 && (
                    <Section title={t('payment.history')}>
                        <RowGroup>
                            {orderBy(paidInvoices, 'paidAt', 'desc').map((invoice) => (
                                <InvoiceRow key={invoice.id} invoice={invoice} />
                            ))}
                            {loadMore && (
                                <Button
                                    variant="text"
                                    label={t('common.showMore')}
                                    onPress={loadMore}
                                />
                            )}
                        </RowGroup>
                    </Section>
                )}
            </ScrollBody>
        );
    };

    return (
        <TabScreen title={t('tuition.title')}>
            <LiveContent subscription={subscription}>{renderInvoices}</LiveContent>
        </TabScreen>
    );
};

export default ParentTuitionScreen;
