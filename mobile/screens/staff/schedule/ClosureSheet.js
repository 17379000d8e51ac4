import { cancellationFormSchema } from '@madang/domain/classes/schemas';

import { DateRangeFields, FormSheet, TextField } from '../../../components';
import { createCancellation } from '../../../src/api/classes';
import { useDraftId } from '../../../src/hooks/useDraft';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';

const ClosureSheet = ({ defaultValues, onClose }) => {
    const { t } = useText();
    const { academyId } = useMembership();
    const id = useDraftId();
    const form = useSchemaForm(cancellationFormSchema, defaultValues);

    return (
        <FormSheet
            title={t('closures.add')}
            message={t('closures.addHint')}
            form={form}
            perform={createCancellation}
            buildInput={(values) => ({ academyId, cancellation: { ...values, id, classId: null } })}
            submitLabel={t('closures.closeAndTell')}
            successMessage={t('closures.familiesTold')}
            onClose={onClose}
        >
            <DateRangeFields form={form} minDate={useToday()} />
            <TextField control={form.control} name="reason" label={t('fields.reason')} />
        </FormSheet>
    );
};

export default ClosureSheet;
