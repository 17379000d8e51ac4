import { useRef } from 'react';

import { TextField } from '../../components';
import { useText } from '../../src/hooks/useText';

const ProfileFields = ({ control }) => {
    const { t } = useText();
    const phoneRef = useRef(null);
    return (
        <>
            <TextField
                control={control}
                name="name"
                nextInputRef={phoneRef}
                kind="name"
                autoComplete="name"
                label={t('fields.yourName')}
            />
            <TextField
                control={control}
                name="phone"
                ref={phoneRef}
                kind="phone"
                autoComplete="tel"
                label={t('fields.phone')}
            />
        </>
    );
};

export default ProfileFields;
