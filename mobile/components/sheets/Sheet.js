import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceAnimation } from '../../src/hooks/useEntranceAnimation';
import { useText } from '../../src/hooks/useText';
import { RADII, SPACING, useStyles } from '../../src/theme';
import IconAction from '../controls/IconAction';
import AppText from '../display/AppText';
import ScrollBody from '../layout/ScrollBody';
import { useSheetStack } from './useSheetStack';

const SLIDE_DISTANCE = 80;

const SheetPanel = ({ title, message, list, footer, onClose, children }) => {
    const { t } = useText();
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isOnTop = useSheetStack(onClose);
    const progress = useEntranceAnimation();
    const translateY = progress.interpolate({
        inputRange: [0, 1],
        outputRange: [SLIDE_DISTANCE, 0],
    });

    return (
        <KeyboardAvoidingView
            aria-hidden={!isOnTop}
            behavior="padding"
            style={[styles.overlay, { paddingTop: insets.top + SPACING.sm }]}
        >
            <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: progress }]}>
                <Pressable onPress={onClose} style={styles.backdrop} />
            </Animated.View>
            <Animated.View
                role="dialog"
                aria-label={title}
                onAccessibilityEscape={onClose}
                style={[
                    styles.panel,
                    list && styles.tallPanel,
                    { paddingBottom: insets.bottom, transform: [{ translateY }] },
                ]}
            >
                <View style={styles.header}>
                    <AppText role="heading" variant="title" isCompact style={styles.title}>
                        {title}
                    </AppText>
                    <IconAction
                        icon="close"
                        size={24}
                        color="onSurfaceVariant"
                        label={t('common.close')}
                        onPress={onClose}
                    />
                </View>
                {list ?? (
                    <ScrollBody gap="lg" hasBottomInset={false} contentStyle={styles.body}>
                        {Boolean(message) && <AppText color="onSurfaceVariant">{message}</AppText>}
                        {children}
                    </ScrollBody>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
        </KeyboardAvoidingView>
    );
};

/**
 * A bottom sheet, open for as long as it is mounted. Its body is `message` and `children`, which
 * scroll, or a virtualized `list`. The body renders in a portal one update later, so a text input
 * in it must hold its own state, and it cannot use the screen's navigation hooks.
 */
const Sheet = (props) => (
    <Portal>
        <SheetPanel {...props} />
    </Portal>
);

const createStyles = (colors) => ({
    overlay: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    panel: {
        flexShrink: 1,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        backgroundColor: colors.surface,
    },
    tallPanel: { flex: 1 },
    header: {
        flexDirection: 'row',
        paddingTop: SPACING.md,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
    },
    title: { flex: 1, paddingVertical: 9 },
    body: { paddingTop: SPACING.xs },
    footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});

export default Sheet;
