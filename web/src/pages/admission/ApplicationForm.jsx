import { CONSENT_TERMS } from '@madang/domain/admissions/consent';
import { consentSchema, createApplicationSchema } from '@madang/domain/admissions/schemas';
import { getToday, systemClock } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import { GENDERS } from '@madang/domain/students/student';
import { NativeSelect, SimpleGrid, Text, Textarea } from '@mantine/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import Card from '../../components/Card.jsx';
import ActionForm from '../../components/forms/ActionForm.jsx';
import CheckboxField from '../../components/forms/CheckboxField.jsx';
import Field from '../../components/forms/Field.jsx';
import PhoneField from '../../components/forms/PhoneField.jsx';
import { useApi } from '../../hooks/useApi.js';
import PreferredSlotsField from './PreferredSlotsField.jsx';

const DEFAULT_VALUES = {
    childName: '',
    birthDate: '',
    gender: 'unspecified',
    program: '',
    preferredSlots: [],
    needsShuttle: false,
    pickupAddress: '',
    parentName: '',
    parentPhone: '',
    note: '',
    hasConsent: false,
};

const PickupAddressField = () => {
    const { t } = useTranslation();
    const needsShuttle = useWatch({ name: 'needsShuttle' });
    return (
        needsShuttle && (
            <Field
                name="pickupAddress"
                label={t('apply.pickupAddress')}
                autoComplete="street-address"
            />
        )
    );
};

const ApplicationForm = ({ joinCode, programs }) => {
    const { t, i18n } = useTranslation();
    const api = useApi();
    const navigate = useNavigate();
    const [id] = useState(generateId);
    const schema = createApplicationSchema(getToday(systemClock)).safeExtend({
        hasConsent: consentSchema,
    });

    const submitApplication = async ({ hasConsent, ...application }) => {
        const { statusToken } = await api.submitApplication({
            id,
            joinCode,
            hasConsent,
            application,
        });
        await navigate(`/status/${statusToken}`, { replace: true });
    };

    return (
        <ActionForm
            isGuarded
            schema={schema}
            defaultValues={DEFAULT_VALUES}
            submitLabel={t('apply.submit')}
            onSubmit={submitApplication}
        >
            <Card title={t('apply.childSection')}>
                <Field name="childName" label={t('apply.childName')} autoComplete="off" />
                <SimpleGrid cols={{ base: 1, xs: 2 }}>
                    <Field
                        name="birthDate"
                        label={t('apply.birthDate')}
                        placeholder={t('apply.birthDateHint')}
                        inputMode="numeric"
                    />
                    <Field
                        name="gender"
                        input={NativeSelect}
                        label={t('apply.gender')}
                        data={GENDERS.map((value) => ({ value, label: t(`genders.${value}`) }))}
                    />
                </SimpleGrid>
            </Card>
            <Card title={t('apply.classSection')}>
                <Field
                    name="program"
                    input={NativeSelect}
                    label={t('apply.program')}
                    data={[{ value: '', label: t('common.choose') }, ...programs]}
                />
                <PreferredSlotsField />
                <CheckboxField name="needsShuttle" label={t('apply.needsShuttle')} />
                <PickupAddressField />
            </Card>
            <Card title={t('apply.parentSection')}>
                <Field name="parentName" label={t('apply.parentName')} autoComplete="name" />
                <PhoneField name="parentPhone" />
                <Field name="note" input={Textarea} label={t('apply.note')} rows={3} />
            </Card>
            <Card title={t('apply.consentSection')}>
                {CONSENT_TERMS[i18n.language].map(({ title, body }) => (
                    <div key={title}>
                        <Text size="sm" fw={700}>
                            {title}
                        </Text>
                        <Text size="sm" c="dimmed">
                            {body}
                        </Text>
                    </div>
                ))}
                <CheckboxField name="hasConsent" label={t('apply.consent')} />
            </Card>
        </ActionForm>
    );
};

export default ApplicationForm;
