import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, useColors } from '../../src/theme';

/** `variant` is a font of the theme, and `color` the name of a color token. */
const AppText = ({
    variant = 'body',
    color = 'onSurface',
    isCentered,
    isCompact,
    style,
    ...props
}) => (
    <Text
        variant={variant}
        lineBreakStrategyIOS="hangul-word"
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={[{ color: useColors()[color] }, isCentered && styles.centered, style]}
        {...props}
    />
);

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

export default AppText;
