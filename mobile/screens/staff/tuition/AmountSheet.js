import { chargeSchema } from '@madang/domain/tuition/schemas';

import { AmountField, Button, Sheet } from '../../../components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';

const amountFormSchema = chargeSchema.pick({ amountKrw: true });

const AmountSheet = ({ line, onChange, onClose }) => {
    const { t } = useText();
    const form = useSchemaForm(amountFormSchema, { amountKrw: String(line.amountKrw) });
    const submitForm = form.handleSubmit(({ amountKrw }) => {
        onChange(amountKrw);
        onClose();
    });
    return (
        <Sheet
            title={line.student.name}
            message={t('billing.changeAmountHint')}
            onClose={onClose}
            footer={<Button label={t('common.done')} onPress={submitForm} />}
        >
            <AmountField control={form.control} name="amountKrw" label={t('tuition.amount')} />
        </Sheet>
    );
};

export default AmountSheet;
