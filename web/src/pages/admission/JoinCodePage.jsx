import { getAcademyByJoinCodeSchema } from '@madang/domain/academies/schemas';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import Card from '../../components/Card.jsx';
import ActionForm from '../../components/forms/ActionForm.jsx';
import Field from '../../components/forms/Field.jsx';
import Page from '../../components/Page.jsx';
import { useApi } from '../../hooks/useApi.js';

const JoinCodePage = () => {
    const { t } = useTranslation();
    const api = useApi();
    const navigate = useNavigate();

    const openForm = async ({ joinCode }) => {
        await api.getAcademyByJoinCode({ joinCode });
        await navigate(`/apply/${joinCode}`);
    };

    return (
        <Page width={480} title={t('apply.codeTitle')} description={t('apply.codeDescription')}>
            <Card>
                <ActionForm
                    schema={getAcademyByJoinCodeSchema}
                    defaultValues={{ joinCode: '' }}
                    submitLabel={t('apply.continue')}
                    onSubmit={openForm}
                >
                    <Field
                        name="joinCode"
                        label={t('common.joinCode')}
                        autoCapitalize="characters"
                        autoComplete="off"
                    />
                </ActionForm>
            </Card>
        </Page>
    );
};

export default JoinCodePage;
