import { Text } from '@mantine/core';

import Dialog from './Dialog.jsx';
import ActionForm from './forms/ActionForm.jsx';

/** An `ActionForm` in a dialog, which closes once `onConfirm` succeeds. */
const ConfirmDialog = ({ title, body, onConfirm, onClose, children, ...formProps }) => {
    const confirmAndClose = async (values) => {
        await onConfirm(values);
        onClose();
    };

    return (
        <Dialog title={title} onClose={onClose}>
            <ActionForm
                submitColor="error"
                onSubmit={confirmAndClose}
                onCancel={onClose}
                {...formProps}
            >
                <Text>{body}</Text>
                {children}
            </ActionForm>
        </Dialog>
    );
};

export default ConfirmDialog;
