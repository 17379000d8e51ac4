import { useNavigation } from '@react-navigation/native';

import { useText } from '../../src/hooks/useText';
import Button from '../controls/Button';
import StateMessage from './StateMessage';

const RecordGone = () => {
    const { t } = useText();
    const navigation = useNavigation();
    return (
        <StateMessage
            icon="file-hidden"
            tone="neutral"
            title={t('common.gone')}
            message={t('common.goneHint')}
        >
            <Button label={t('common.back')} onPress={navigation.goBack} />
        </StateMessage>
    );
};

export default RecordGone;
