import { DARK_PALETTE, LIGHT_PALETTE } from '@madang/domain/palettes';
import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { pill: 10, control: 12, card: 16, sheet: 24, round: 999 };
export const FONTS = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' };
export const TOUCH_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 52;

export const MAX_FONT_SCALE = 2;

/** Text in a shape that cannot grow, such as a tab or a grid cell, scales no further than this. */
export const COMPACT_FONT_SCALE = 1.2;

/** Each weight is its own font family, so `fontWeight` stays normal. */
const createFont = (fontFamily, fontSize, lineHeight) => ({
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: 'normal',
    letterSpacing: 0,
});

const fonts = {
    ...configureFonts({ config: { fontFamily: FONTS.regular } }),
    display: createFont(FONTS.bold, 34, 42),
    figure: createFont(FONTS.bold, 26, 32),
    title: createFont(FONTS.bold, 22, 30),
    heading: createFont(FONTS.bold, 18, 24),
    body: createFont(FONTS.regular, 16, 23),
    bodyBold: createFont(FONTS.bold, 16, 22),
    secondary: createFont(FONTS.regular, 14, 20),
    secondaryBold: createFont(FONTS.bold, 14, 20),
    label: createFont(FONTS.bold, 13, 18),
    caption: createFont(FONTS.regular, 12, 16),
    captionBold: createFont(FONTS.bold, 12, 15),
};

/** `animation` is left out, so that Paper sets it from the reduced-motion setting. */
const createTheme = ({ animation, ...baseTheme }, palette) => ({
    ...baseTheme,
    fonts,
    colors: { ...baseTheme.colors, ...palette },
});

export const THEMES = {
    light: createTheme(MD3LightTheme, LIGHT_PALETTE),
    dark: createTheme(MD3DarkTheme, DARK_PALETTE),
};

export const useColors = () => useTheme().colors;

/** A tone is `primary`, `success`, `warning`, `error`, `info` or `neutral`. */
export const useToneBackground = (tone) => ({ backgroundColor: useColors()[`${tone}Container`] });

const compileStyles = memoize((createStyles) => ({
    light: StyleSheet.create(createStyles(THEMES.light.colors)),
    dark: StyleSheet.create(createStyles(THEMES.dark.colors)),
}));

/** Returns the style sheet that `createStyles(colors)` describes for the current theme. */
export const useStyles = (createStyles) =>
    compileStyles(createStyles)[useTheme().dark ? 'dark' : 'light'];
