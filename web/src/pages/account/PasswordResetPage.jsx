import { passwordResetSchema } from '@madang/domain/members/credentials';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';

import ActionForm from '../../components/forms/ActionForm.jsx';
import LinkButton from '../../components/LinkButton.jsx';
import { useApi } from '../../hooks/useApi.js';
import AccountFrame from './AccountFrame.jsx';
import { EmailField } from './CredentialFields.jsx';

const PasswordResetPage = () => {
    const { t, i18n } = useTranslation();
    const api = useApi();
    const { state } = useLocation();

    const sendLink = ({ email }) => api.sendPasswordReset({ email, language: i18n.language });

    return (
        <AccountFrame title={t('reset.title')} description={t('reset.description')}>
            <ActionForm
                schema={passwordResetSchema}
                defaultValues={{ email: '' }}
                submitLabel={t('reset.submit')}
                successMessage={t('reset.sent')}
                onSubmit={sendLink}
            >
                <EmailField />
            </ActionForm>
            <LinkButton to="/sign-in" state={state} variant="subtle">
                {t('reset.back')}
            </LinkButton>
        </AccountFrame>
    );
};

export default PasswordResetPage;
