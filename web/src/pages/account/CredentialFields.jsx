import { PasswordInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import Field from '../../components/forms/Field.jsx';

export const EMPTY_CREDENTIALS = { email: '', password: '' };

export const EmailField = () => {
    const { t } = useTranslation();
    return <Field name="email" label={t('account.email')} type="email" autoComplete="email" />;
};

const CredentialFields = ({ passwordProps }) => {
    const { t } = useTranslation();
    return (
        <>
            <EmailField />
            <Field
                name="password"
                input={PasswordInput}
                label={t('account.password')}
                visibilityToggleButtonProps={{
                    'aria-label': t('account.showPassword'),
                    tabIndex: 0,
                }}
                {...passwordProps}
            />
        </>
    );
};

export default CredentialFields;
