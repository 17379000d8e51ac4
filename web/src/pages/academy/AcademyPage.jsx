import { academyProfileSchema } from '@madang/domain/academyProfile/schemas';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import ActionForm from '../../components/forms/ActionForm.jsx';
import Field from '../../components/forms/Field.jsx';
import ProgramsField from '../../components/forms/ProgramsField.jsx';
import Page from '../../components/Page.jsx';
import { useAcademy } from '../../hooks/useAcademy.js';
import { useApi } from '../../hooks/useApi.js';

const AcademyPage = () => {
    const { t } = useTranslation();
    const api = useApi();
    const { id: academyId, name, programs } = useAcademy();

    return (
        <Page title={t('nav.academy')} description={t('academy.description')}>
            <Card maw={680}>
                <ActionForm
                    isGuarded
                    schema={academyProfileSchema}
                    defaultValues={{ name, programs }}
                    submitLabel={t('academy.save')}
                    successMessage={t('academy.saved')}
                    onSubmit={(profile) => api.saveAcademyProfile({ academyId, ...profile })}
                >
                    <Field name="name" label={t('academy.name')} />
                    <ProgramsField />
                </ActionForm>
            </Card>
        </Page>
    );
};

export default AcademyPage;
