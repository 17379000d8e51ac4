import { TextField } from '../../components';
import { useText } from '../../src/hooks/useText';

const GuardianFields = ({ control }) => {
    const { t } = useText();
    return (
        <>
            <TextField
                control={control}
                name="parentName"
                kind="name"
                label={t('fields.parentName')}
            />
            <TextField
                control={control}
                name="parentPhone"
                kind="phone"
                label={t('fields.phone')}
            />
        </>
    );
};

export default GuardianFields;
