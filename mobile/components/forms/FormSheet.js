import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useAction } from '../../src/hooks/useAction';
import { useText } from '../../src/hooks/useText';
import { useToastMessage } from '../../src/hooks/useToastMessage';
import ActionBar from '../controls/ActionBar';
import DiscardSheet from '../sheets/DiscardSheet';
import Sheet from '../sheets/Sheet';

/**
 * A sheet that validates `form`, calls the api function `perform` with `buildInput(values)`, and
 * closes with `successMessage`. Closing it with edits asks first.
 */
const FormSheet = ({
    form,
    perform,
    buildInput,
    submitLabel,
    submitVariant,
    secondaryButton,
    successMessage,
    onClose,
    ...sheetProps
}) => {
    const { t } = useText();
    const displayToast = useToastMessage();
    const { isDirty } = useFormState({ control: form.control });
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const action = useAction(perform, {
        onSuccess: () => {
            displayToast(successMessage ?? t('common.saved'));
            onClose();
        },
    });
    const submitForm = form.handleSubmit((values) => action.run(buildInput(values)));

    return (
        <>
            <Sheet
                {...sheetProps}
                onClose={() => (isDirty ? setIsConfirmingDiscard(true) : onClose())}
                footer={
                    <ActionBar
                        action={action}
                        label={submitLabel ?? t('common.save')}
                        variant={submitVariant}
                        onPress={submitForm}
                    >
                        {secondaryButton}
                    </ActionBar>
                }
            />
            {isConfirmingDiscard && (
                <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
            )}
        </>
    );
};

export default FormSheet;
