import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useStyles } from '../../src/theme';

/** The bar at the bottom of a screen that holds its main button. */
const Footer = ({ children }) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const paddingBottom = SPACING.md + (isAboveTabBar ? 0 : insets.bottom);
    return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
};

const createStyles = (colors) => ({
    footer: {
        gap: SPACING.sm,
        paddingTop: SPACING.md,
        paddingHorizontal: SPACING.lg,
        borderTopWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
});

export default Footer;
