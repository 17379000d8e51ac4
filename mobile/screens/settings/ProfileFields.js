import { TextField } from '../../components';
import { useText } from '../../src/hooks/useText';

const ProfileFields = ({ control }) => {
    const { t } = useText();
    return (
        <>
            <TextField
                control={control}
                name="name"
                kind="name"
                autoComplete="name"
                label={t('fields.yourName')}
            />
            <TextField
                control={control}
                name="phone"
                kind="phone"
                autoComplete="tel"
                label={t('fields.phone')}
            />
        </>
    );
};

export default ProfileFields;
