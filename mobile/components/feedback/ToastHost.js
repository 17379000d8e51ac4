import { useEffect } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useEntranceAnimation } from '../../src/hooks/useEntranceAnimation';
import { useRuntime } from '../../src/hooks/useRuntime';
import { RADII, SPACING, TOUCH_TARGET_SIZE, useStyles } from '../../src/theme';
import AppText from '../display/AppText';
import Icon from '../display/Icon';

const DISPLAY_DURATION_MS = 3000;

const ToastMessage = ({ message }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const opacity = useEntranceAnimation();
    return (
        <Animated.View style={[styles.toast, { top: insets.top + SPACING.sm, opacity }]}>
            <Icon name="check-circle" size={20} color="surface" />
            <AppText variant="secondaryBold" color="surface" isCompact style={styles.message}>
                {message}
            </AppText>
        </Animated.View>
    );
};

const ToastHost = () => {
    const { interfaceStore } = useRuntime();
    const toast = useStore(interfaceStore, (state) => state.toast);

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            () => interfaceStore.setState({ toast: null }),
            DISPLAY_DURATION_MS,
        );
        return () => clearTimeout(timer);
    }, [interfaceStore, toast]);

    return toast && <ToastMessage key={toast.message} message={toast.message} />;
};

const createStyles = (colors) => ({
    // The side margins leave the top bar's buttons visible.
    toast: {
        position: 'absolute',
        left: TOUCH_TARGET_SIZE + SPACING.xs,
        right: TOUCH_TARGET_SIZE + SPACING.xs,
        pointerEvents: 'none',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingVertical: 10,
        paddingHorizontal: 14,
        borderRadius: RADII.card,
        backgroundColor: colors.onSurface,
    },
    message: { flexShrink: 1 },
});

export default ToastHost;
