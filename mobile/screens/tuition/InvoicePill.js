import { countOverdueDays } from '@madang/domain/tuition/invoices';

import { StatusPill } from '../../components';
import { useMembership } from '../../src/hooks/useMembership';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import { INVOICE_TONES } from '../../src/theme/statuses';

const InvoicePill = ({ invoice }) => {
    const { t } = useText();
    const { view } = useMembership();
    const overdueDayCount = countOverdueDays(invoice, useToday());
    const { status } = invoice;

    if (view === 'staff' && invoice.refundDueKrw > 0) {
        return <StatusPill tone="error" label={t('tuition.refundDue')} />;
    }
    if (status === 'unpaid' && overdueDayCount > 0) {
        return (
            <StatusPill tone="error" label={t('tuition.overdueDays', { count: overdueDayCount })} />
        );
    }
    return <StatusPill tone={INVOICE_TONES[status]} label={t(`tuition.statuses.${status}`)} />;
};

export default InvoicePill;
