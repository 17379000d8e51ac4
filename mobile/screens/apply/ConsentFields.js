import { CONSENT_TERMS } from '@madang/domain/admissions/consent';

import { CheckboxField, Section, TextSections } from '../../components';
import { useText } from '../../src/hooks/useText';

const ConsentFields = ({ control }) => {
    const { t, language } = useText();
    return (
        <Section title={t('apply.consentTitle')}>
            <TextSections sections={CONSENT_TERMS[language]} />
            <CheckboxField control={control} name="hasConsent" title={t('apply.consent')} />
        </Section>
    );
};

export default ConsentFields;
