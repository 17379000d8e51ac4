import { TextField } from '../../components';
import { useText } from '../../src/hooks/useText';

const InviteCodeField = ({ control }) => {
    const { t } = useText();
    return (
        <TextField
            control={control}
            name="inviteCode"
            kind="code"
            label={t('invites.code')}
            placeholder="XXXX-XXXX-XXXX"
        />
    );
};

export default InviteCodeField;
