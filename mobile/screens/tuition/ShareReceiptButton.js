import { Button } from '../../components';
import { useMembership } from '../../src/hooks/useMembership';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useText } from '../../src/hooks/useText';
import { listInvoiceDetails } from './describeInvoice';

const ShareReceiptButton = ({ invoice }) => {
    const text = useText();
    const { device } = useRuntime();
    const lines = listInvoiceDetails(invoice, useMembership().academy, text).map(
        ([label, value]) => `${label}: ${value}`,
    );
    return (
        <Button
            variant="secondary"
            label={text.t('tuition.shareReceipt')}
            onPress={() => device.shareText([text.t('tuition.receipt'), ...lines].join('\n'))}
        />
    );
};

export default ShareReceiptButton;
