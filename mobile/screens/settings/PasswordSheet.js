import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@madang/domain/members/credentials';
import { useRef } from 'react';

import { FormSheet, TextField } from '../../components';
import { changePassword } from '../../src/api/auth';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';

const PasswordSheet = ({ onClose }) => {
    const { t } = useText();
    const newPasswordRef = useRef(null);
    const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
    const { control } = form;

    return (
        <FormSheet
            title={t('settings.changePassword')}
            form={form}
            perform={changePassword}
            buildInput={(passwords) => passwords}
            successMessage={t('settings.passwordChanged')}
            onClose={onClose}
        >
            <TextField
                control={control}
                name="currentPassword"
                nextInputRef={newPasswordRef}
                kind="password"
                label={t('settings.currentPassword')}
            />
            <TextField
                control={control}
                name="newPassword"
                ref={newPasswordRef}
                kind="newPassword"
                label={t('settings.newPassword')}
                hint={t('auth.passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
            />
        </FormSheet>
    );
};

export default PasswordSheet;
