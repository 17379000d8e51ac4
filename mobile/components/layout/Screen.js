import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView } from 'react-native';

import { useText } from '../../src/hooks/useText';
import { useStyles } from '../../src/theme';
import IconAction from '../controls/IconAction';
import ConnectionBanner from '../feedback/ConnectionBanner';
import TopBar from './TopBar';

/** The frame of every screen. `leading` replaces the back button, and null removes it. */
const Screen = ({ leading, children, ...topBarProps }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    const backButton = (
        <IconAction
            icon="chevron-left"
            size={30}
            label={t('common.goBack')}
            onPress={() => navigation.goBack()}
        />
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <TopBar leading={leading === undefined ? backButton : leading} {...topBarProps} />
            <ConnectionBanner />
            {children}
        </KeyboardAvoidingView>
    );
};

const createStyles = (colors) => ({ screen: { flex: 1, backgroundColor: colors.background } });

export default Screen;
