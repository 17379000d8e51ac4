import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../src/hooks/useRuntime';
import { SPACING } from '../../src/theme';
import Touchable from '../controls/Touchable';
import AppText from '../display/AppText';
import HintText from '../display/HintText';
import Icon from '../display/Icon';

/**
 * `trailing` is part of the row, and replaces the chevron of a row that can be pressed.
 * `controls` are buttons of their own beside it. `leading` is decorative, and omitted for large text.
 */
const ListRow = ({
    leading,
    title,
    titleColor,
    subtitle,
    subtitleColor = 'onSurfaceVariant',
    subtitleLineCount,
    trailing,
    controls,
    ...touchableProps
}) => {
    const hasLargeText = useHasLargeText();
    const isPressable = Boolean(touchableProps.onPress);
    const Content = isPressable ? Touchable : View;
    const hasChevron = isPressable && trailing === undefined && !controls;

    return (
        <View style={[styles.row, controls && styles.rowWithControls]}>
            <Content
                style={[styles.content, controls && styles.contentWithControls]}
                {...touchableProps}
            >
                {!hasLargeText && leading}
                <View style={styles.text}>
                    <AppText variant="bodyBold" color={titleColor}>
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <HintText color={subtitleColor} numberOfLines={subtitleLineCount}>
                            {subtitle}
                        </HintText>
                    )}
                </View>
                {trailing}
                {hasChevron && <Icon name="chevron-right" size={22} color="onSurfaceVariant" />}
            </Content>
            {controls}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    rowWithControls: { paddingRight: SPACING.md },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: 56,
        paddingVertical: SPACING.md,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.lg,
    },
    contentWithControls: { paddingRight: SPACING.sm },
    text: { flex: 1 },
});

export default ListRow;
