import { signInSchema } from '@madang/domain/members/credentials';
import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Navigate, useLocation } from 'react-router';

import ActionForm from '../../components/forms/ActionForm.jsx';
import LinkButton from '../../components/LinkButton.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { useApi } from '../../hooks/useApi.js';
import AccountFrame from './AccountFrame.jsx';
import CredentialFields, { EMPTY_CREDENTIALS } from './CredentialFields.jsx';

const SignInPage = () => {
    const { t } = useTranslation();
    const api = useApi();
    const account = useAccount();
    const { state } = useLocation();

    if (account) {
        return <Navigate to={state?.returnPath ?? '/dashboard'} replace />;
    }
    return (
        <AccountFrame title={t('signIn.title')} description={t('signIn.description')}>
            <ActionForm
                schema={signInSchema}
                defaultValues={EMPTY_CREDENTIALS}
                submitLabel={t('signIn.title')}
                onSubmit={api.signIn}
            >
                <CredentialFields passwordProps={{ autoComplete: 'current-password' }} />
            </ActionForm>
            <Stack gap={0}>
                <LinkButton to="/reset-password" state={state} variant="subtle">
                    {t('signIn.forgotPassword')}
                </LinkButton>
                <LinkButton to="/register" variant="subtle">
                    {t('nav.register')}
                </LinkButton>
            </Stack>
        </AccountFrame>
    );
};

export default SignInPage;
