import { useRuntime } from '../../src/hooks/useRuntime';
import { useText } from '../../src/hooks/useText';
import IconAction from './IconAction';

const CallButton = ({ name, phone }) => {
    const { t } = useText();
    const { device } = useRuntime();
    return (
        <IconAction
            icon="phone-outline"
            size={24}
            color="primary"
            label={t('common.call', { name })}
            onPress={() => device.openUrl(`tel:${phone}`)}
        />
    );
};

export default CallButton;
