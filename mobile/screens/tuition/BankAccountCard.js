import { RowGroup, ValueRow } from '../../components';
import { useText } from '../../src/hooks/useText';

const BankAccountCard = ({ bankAccount }) => {
    const { t } = useText();
    return (
        <RowGroup>
            {['bankName', 'accountNumber', 'holderName'].map((field) => (
                <ValueRow
                    key={field}
                    label={t(`tuition.bank.${field}`)}
                    value={bankAccount[field]}
                />
            ))}
        </RowGroup>
    );
};

export default BankAccountCard;
