import { formatTypedAmount } from '@madang/domain/formatters';

import { useText } from '../../src/hooks/useText';
import TextField from './TextField';

const AmountField = (props) => {
    const { t } = useText();

    return (
        <TextField
            kind="number"
            placeholder="0"
            unit={t('fields.currency')}
            formatText={formatTypedAmount}
            {...props}
        />
    );
};

export default AmountField;
