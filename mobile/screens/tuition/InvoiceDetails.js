import { RowGroup, ValueRow } from '../../components';
import { useMembership } from '../../src/hooks/useMembership';
import { useText } from '../../src/hooks/useText';
import { listInvoiceDetails } from './describeInvoice';

const InvoiceDetails = ({ invoice }) => (
    <RowGroup>
        {listInvoiceDetails(invoice, useMembership().academy, useText()).map(([label, value]) => (
            <ValueRow key={label} label={label} value={value} />
        ))}
    </RowGroup>
);

export default InvoiceDetails;
