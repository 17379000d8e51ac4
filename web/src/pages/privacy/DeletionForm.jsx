import { getCurrentInstant, systemClock } from '@madang/domain/dates';
import { ERASURE_DELAY_DAYS, getErasureDate } from '@madang/domain/privacy/retention';
import { requestDeletionSchema } from '@madang/domain/privacy/schemas';
import { Stack } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import ActionForm from '../../components/forms/ActionForm.jsx';
import Field from '../../components/forms/Field.jsx';
import RadioField from '../../components/forms/RadioField.jsx';
import Notice from '../../components/Notice.jsx';
import { useApi } from '../../hooks/useApi.js';

/** `academies` close with the account, because the user is their last operator. */
const DeletionForm = ({ academies }) => {
    const { t } = useTranslation();
    const api = useApi();
    const [request, setRequest] = useState(null);
    const closures = academies.map(({ id }) => ({ academyId: id, typedName: '' }));
    const scopeOptions = [
        {
            value: false,
            label: t('deletion.accountOnly'),
            description: t('deletion.accountOnlyHint'),
        },
        {
            value: true,
            label: t('deletion.withChildren'),
            description: t('deletion.withChildrenHint'),
        },
    ];

    return (
        <Card
            title={t('deletion.title')}
            description={t('deletion.explanation', { days: ERASURE_DELAY_DAYS })}
        >
            <ActionForm
                schema={requestDeletionSchema}
                defaultValues={{ includesChildren: false, closures }}
                submitLabel={t('deletion.request')}
                submitColor="error"
                onSubmit={setRequest}
            >
                <RadioField
                    name="includesChildren"
                    label={t('deletion.scope')}
                    options={scopeOptions}
                />
                {academies.map(({ id, name }, index) => (
                    <Stack key={id}>
                        <Notice color="warning" title={t('deletion.closureTitle', { name })}>
                            {t('deletion.closureBody')}
                        </Notice>
                        <Field
                            name={`closures.${index}.typedName`}
                            label={t('deletion.typeName', { name })}
                            autoComplete="off"
                        />
                    </Stack>
                ))}
            </ActionForm>
            {request && (
                <ConfirmDialog
                    title={t('deletion.confirmTitle')}
                    body={t(
                        request.includesChildren
                            ? 'deletion.summaryWithChildren'
                            : 'deletion.summary',
                        { date: getErasureDate(getCurrentInstant(systemClock)) },
                    )}
                    submitLabel={t('deletion.confirm')}
                    onConfirm={() => api.requestDeletion(request)}
                    onClose={() => setRequest(null)}
                />
            )}
        </Card>
    );
};

export default DeletionForm;
