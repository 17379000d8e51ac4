import { useEffect } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useEntranceAnimation } from '../../src/hooks/useEntranceAnimation';
import { useRuntime } from '../../src/hooks/useRuntime';
import { RADII, SPACING, useStyles } from '../../src/theme';
import AppText from '../display/AppText';
import Icon from '../display/Icon';

const DISPLAY_DURATION_MS = 3000;

const ToastMessage = ({ message }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const opacity = useEntranceAnimation();
    return (
        <Animated.View style={[styles.toast, { top: insets.top + SPACING.xs, opacity }]}>
            <Icon name="check-circle" size={20} color="surface" />
            <AppText variant="secondaryBold" color="surface" style={styles.message}>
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
    toast: {
        position: 'absolute',
        left: SPACING.md,
        right: SPACING.md,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        padding: 14,
        borderRadius: RADII.card,
        backgroundColor: colors.onSurface,
        pointerEvents: 'none',
    },
    message: { flex: 1 },
});

export default ToastHost;
