import { useRef } from 'react';

import { TextField } from '../../components';
import { useText } from '../../src/hooks/useText';

const GuardianFields = ({ control }) => {
    const { t } = useText();
    const phoneRef = useRef(null);
    return (
        <>
            <TextField
                control={control}
                name="parentName"
                nextInputRef={phoneRef}
                kind="name"
                label={t('fields.parentName')}
            />
            <TextField
                control={control}
                name="parentPhone"
                ref={phoneRef}
                kind="phone"
                label={t('fields.phone')}
            />
        </>
    );
};

export default GuardianFields;
