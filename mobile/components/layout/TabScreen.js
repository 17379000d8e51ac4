import { useNavigation } from '@react-navigation/native';

import { useText } from '../../src/hooks/useText';
import IconAction from '../controls/IconAction';
import InboxButton from './InboxButton';
import Screen from './Screen';

/** The frame of a tab's first screen: the profile button and the bell. */
const TabScreen = (props) => {
    const { t } = useText();
    const navigation = useNavigation();
    return (
        <Screen
            leading={
                <IconAction
                    icon="account-circle-outline"
                    label={t('settings.open')}
                    onPress={() => navigation.navigate('Settings')}
                />
            }
            trailing={<InboxButton />}
            {...props}
        />
    );
};

export default TabScreen;
