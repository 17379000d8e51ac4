import { ActivityIndicator, StyleSheet } from 'react-native';

import { useHasLargeText } from '../../src/hooks/useRuntime';
import { CONTROL_HEIGHT, RADII, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../src/theme';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import Touchable from './Touchable';

/** The color tokens of each variant. One without `fill` or `border` is transparent there. */
const VARIANTS = {
    primary: { text: 'onPrimary', fill: 'primary' },
    secondary: { text: 'onSurface', fill: 'surface', border: 'outlineVariant' },
    accent: { text: 'primary', fill: 'surface', border: 'outlineVariant' },
    outlined: { text: 'primary', fill: 'surface', border: 'primary' },
    destructive: { text: 'onError', fill: 'error' },
    destructiveSecondary: { text: 'error', fill: 'surface', border: 'outlineVariant' },
    text: { text: 'primary' },
    neutralText: { text: 'onSurfaceVariant' },
    destructiveText: { text: 'error' },
};

const getDisabledTokens = ({ fill }) => ({ text: 'outline', fill: fill && 'neutralContainer' });

const Button = ({
    label,
    icon,
    variant = 'primary',
    isSmall,
    isBusy,
    isDisabled,
    isFlexible,
    onPress,
    ...props
}) => {
    const colors = useColors();
    const hasLargeText = useHasLargeText();
    const tokens = isDisabled ? getDisabledTokens(VARIANTS[variant]) : VARIANTS[variant];
    const colorStyle = { backgroundColor: colors[tokens.fill], borderColor: colors[tokens.border] };

    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            style={[
                styles.button,
                isSmall && styles.small,
                tokens.border && styles.bordered,
                isFlexible && styles.flexible,
                colorStyle,
            ]}
            {...props}
        >
            {isBusy && <ActivityIndicator color={colors[tokens.text]} />}
            {icon && !isBusy && !hasLargeText && <Icon name={icon} size={18} color={tokens.text} />}
            <AppText
                variant={isSmall ? 'secondaryBold' : 'bodyBold'}
                color={tokens.text}
                isCentered
                isCompact={isSmall}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: CONTROL_HEIGHT,
        paddingVertical: SPACING.xs,
        paddingHorizontal: SPACING.lg,
        borderRadius: RADII.control,
    },
    small: {
        minHeight: TOUCH_TARGET_SIZE,
        minWidth: TOUCH_TARGET_SIZE,
        paddingHorizontal: SPACING.md,
    },
    bordered: { borderWidth: 1.5 },
    flexible: { flex: 1 },
    label: { flexShrink: 1 },
});

export default Button;
