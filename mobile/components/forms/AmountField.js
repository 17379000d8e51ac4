import { amountSchema } from '@madang/domain/tuition/schemas';
import { useWatch } from 'react-hook-form';

import { useText } from '../../src/hooks/useText';
import TextField from './TextField';

/** Repeats the typed amount with separators, so that an extra zero is noticed. */
const AmountField = (props) => {
    const { formatKrw } = useText();
    const { data: amountKrw } = amountSchema.safeParse(
        useWatch({ control: props.control, name: props.name }),
    );
    return (
        <TextField
            kind="number"
            placeholder="0"
            hint={amountKrw && formatKrw(amountKrw)}
            {...props}
        />
    );
};

export default AmountField;
