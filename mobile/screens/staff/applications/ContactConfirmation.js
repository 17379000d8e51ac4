import { useState } from 'react';

import { CheckboxField } from '../../../components';
import { useText } from '../../../src/hooks/useText';

/** A decision requires contact first, so a new application asks for it in the same sheet. */
const ContactConfirmation = ({ control, application }) => {
    const { t } = useText();
    const [isRequired] = useState(application.status === 'submitted');
    return (
        isRequired && (
            <CheckboxField
                control={control}
                name="hasContacted"
                title={t('applications.hasContacted', { name: application.parentName })}
                subtitle={t('applications.hasContactedHint')}
            />
        )
    );
};

export default ContactConfirmation;
