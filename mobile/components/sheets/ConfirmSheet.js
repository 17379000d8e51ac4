import { useAction } from '../../src/hooks/useAction';
import { useText } from '../../src/hooks/useText';
import { useToastMessage } from '../../src/hooks/useToastMessage';
import ActionBar from '../controls/ActionBar';
import Button from '../controls/Button';
import Sheet from './Sheet';

/** Asks before it calls the api function `perform` with `input`, then closes with `successMessage`. */
const ConfirmSheet = ({
    perform,
    input,
    confirmLabel,
    variant = 'destructive',
    successMessage,
    onSuccess,
    onClose,
    ...sheetProps
}) => {
    const { t } = useText();
    const displayToast = useToastMessage();
    const action = useAction(perform, {
        onSuccess: () => {
            displayToast(successMessage);
            onClose();
            onSuccess?.();
        },
    });

    return (
        <Sheet
            {...sheetProps}
            onClose={onClose}
            footer={
                <ActionBar
                    action={action}
                    variant={variant}
                    label={confirmLabel}
                    onPress={() => action.run(input)}
                >
                    <Button variant="secondary" label={t('common.back')} onPress={onClose} />
                </ActionBar>
            }
        />
    );
};

export default ConfirmSheet;
