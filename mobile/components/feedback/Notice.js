import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE, useToneBackground } from '../../src/theme';
import Touchable from '../controls/Touchable';
import AppText from '../display/AppText';
import Icon from '../display/Icon';

/** A tinted message. With `isBanner` it spans the screen. */
const Notice = ({
    message,
    tone = 'warning',
    icon = 'alert-circle-outline',
    isBanner,
    onPress,
}) => {
    const Container = onPress ? Touchable : View;
    return (
        <Container
            accessible
            role={onPress ? 'button' : 'alert'}
            onPress={onPress}
            style={[styles.notice, isBanner && styles.banner, useToneBackground(tone)]}
        >
            <Icon name={icon} size={20} color={tone} />
            <AppText
                variant="secondaryBold"
                color={tone}
                isCompact={isBanner}
                style={styles.message}
            >
                {message}
            </AppText>
            {onPress && <Icon name="chevron-right" size={20} color={tone} />}
        </Container>
    );
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: TOUCH_TARGET_SIZE,
        paddingVertical: SPACING.md,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADII.control,
    },
    banner: { paddingVertical: SPACING.xs, borderRadius: 0 },
    message: { flex: 1 },
});

export default Notice;
