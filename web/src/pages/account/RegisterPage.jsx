import { registerAcademySchema } from '@madang/domain/academies/schemas';
import { generateId } from '@madang/domain/ids';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '@madang/domain/members/credentials';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import ActionForm from '../../components/forms/ActionForm.jsx';
import Field from '../../components/forms/Field.jsx';
import PhoneField from '../../components/forms/PhoneField.jsx';
import ProgramsField from '../../components/forms/ProgramsField.jsx';
import LinkButton from '../../components/LinkButton.jsx';
import { useAccount } from '../../hooks/useAccount.js';
import { useApi } from '../../hooks/useApi.js';
import { useSelectedAcademyId } from '../../hooks/useOperatedAcademies.js';
import AccountFrame from './AccountFrame.jsx';
import CredentialFields, { EMPTY_CREDENTIALS } from './CredentialFields.jsx';

const AccountStep = () => {
    const { t } = useTranslation();
    const api = useApi();
    const passwordProps = {
        autoComplete: 'new-password',
        description: t('account.passwordHint', { length: MIN_PASSWORD_LENGTH }),
    };

    return (
        <AccountFrame title={t('register.accountTitle')} description={t('register.accountStep')}>
            <ActionForm
                schema={signUpSchema}
                defaultValues={EMPTY_CREDENTIALS}
                submitLabel={t('register.createAccount')}
                onSubmit={api.signUp}
            >
                <CredentialFields passwordProps={passwordProps} />
            </ActionForm>
            <LinkButton to="/sign-in" variant="subtle">
                {t('register.hasAccount')}
            </LinkButton>
        </AccountFrame>
    );
};

const AcademyStep = () => {
    const { t, i18n } = useTranslation();
    const api = useApi();
    const navigate = useNavigate();
    const [, setSelectedAcademyId] = useSelectedAcademyId();
    const [id] = useState(generateId);

    const registerAcademy = async (values) => {
        const { academyId } = await api.registerAcademy({ ...values, locale: i18n.language });
        setSelectedAcademyId(academyId);
        await navigate('/dashboard', { replace: true });
    };

    return (
        <AccountFrame title={t('register.academyTitle')} description={t('register.academyStep')}>
            <ActionForm
                isGuarded
                schema={registerAcademySchema}
                defaultValues={{ id, name: '', programs: [], operatorName: '', operatorPhone: '' }}
                submitLabel={t('register.submit')}
                onSubmit={registerAcademy}
            >
                <Field name="name" label={t('academy.name')} autoComplete="organization" />
                <ProgramsField />
                <Field name="operatorName" label={t('register.yourName')} autoComplete="name" />
                <PhoneField name="operatorPhone" />
            </ActionForm>
        </AccountFrame>
    );
};

/** An interrupted registration resumes at the second step. */
const RegisterPage = () => (useAccount() ? <AcademyStep /> : <AccountStep />);

export default RegisterPage;
