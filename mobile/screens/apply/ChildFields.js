import { GENDERS } from '@madang/domain/students/student';
import { useRef } from 'react';

import { ChipField, TextField } from '../../components';
import { useText } from '../../src/hooks/useText';

/** `nameField` is the form's key for the child's name. */
const ChildFields = ({ control, nameField = 'childName' }) => {
    const { t } = useText();
    const birthDateRef = useRef(null);
    return (
        <>
            <TextField
                control={control}
                name={nameField}
                nextInputRef={birthDateRef}
                kind="name"
                label={t('fields.childName')}
            />
            <TextField
                control={control}
                name="birthDate"
                ref={birthDateRef}
                kind="date"
                label={t('fields.birthDate')}
                hint={t('fields.birthDateHint')}
            />
            <ChipField
                control={control}
                name="gender"
                label={t('fields.gender')}
                options={GENDERS.map((value) => ({ value, label: t(`fields.genders.${value}`) }))}
            />
        </>
    );
};

export default ChildFields;
