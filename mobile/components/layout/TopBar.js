import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, TOUCH_TARGET_SIZE, useStyles } from '../../src/theme';
import Touchable from '../controls/Touchable';
import AppText from '../display/AppText';
import Icon from '../display/Icon';

const TopBar = ({ title, onTitlePress, leading, trailing }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const TitleContainer = onTitlePress ? Touchable : View;

    return (
        <View style={[styles.bar, { paddingTop: insets.top + SPACING.xs }]}>
            <View style={styles.side}>{leading}</View>
            <TitleContainer onPress={onTitlePress} style={styles.title}>
                <AppText
                    role="heading"
                    variant="heading"
                    numberOfLines={1}
                    isCompact
                    style={styles.titleText}
                >
                    {title}
                </AppText>
                {onTitlePress && <Icon name="menu-down" />}
            </TitleContainer>
            <View style={styles.side}>{trailing}</View>
        </View>
    );
};

const createStyles = (colors) => ({
    bar: {
        flexDirection: 'row',
        padding: SPACING.xs,
        borderBottomWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    side: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
    title: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.control,
    },
    titleText: { flexShrink: 1 },
});

export default TopBar;
