import { DARK_PALETTE, LIGHT_PALETTE } from '@madang/domain/palettes';
import { colorsTuple, createTheme, defaultVariantColorsResolver } from '@mantine/core';
import kebabCase from 'lodash/kebabCase.js';
import mapKeys from 'lodash/mapKeys.js';

import classes from './components.module.css';

/** The values of a component's `color` prop. Each has a color and a container in the palettes. */
const TONES = ['primary', 'success', 'warning', 'error', 'info', 'neutral'];

const FIELD = {
    defaultProps: { size: 'md', inputWrapperOrder: ['label', 'input', 'description', 'error'] },
};
const TOGGLE = {
    defaultProps: { size: 'md', iconColor: 'var(--on-primary)' },
    classNames: { input: classes.toggle, radio: classes.toggle },
};

const listToneVariables = (tone) => [
    [`--mantine-color-${tone}-text`, `var(--${tone})`],
    [`--mantine-color-${tone}-filled`, `var(--${tone})`],
    [`--mantine-color-${tone}-filled-hover`, `color-mix(in srgb, var(--${tone}), black 12%)`],
    [`--mantine-color-${tone}-light`, `var(--${tone}-container)`],
    [`--mantine-color-${tone}-light-hover`, `var(--${tone}-container)`],
    [`--mantine-color-${tone}-light-color`, `var(--${tone})`],
];

const MANTINE_VARIABLES = {
    ...Object.fromEntries(TONES.flatMap(listToneVariables)),
    '--mantine-color-anchor': 'var(--primary)',
    '--mantine-color-body': 'var(--surface)',
    '--mantine-color-default': 'var(--surface)',
    '--mantine-color-default-border': 'var(--outline-variant)',
    '--mantine-color-default-color': 'var(--on-surface)',
    '--mantine-color-default-hover': 'var(--neutral-container)',
    '--mantine-color-dimmed': 'var(--on-surface-variant)',
    '--mantine-color-disabled': 'var(--neutral-container)',
    '--mantine-color-disabled-color': 'var(--outline)',
    '--mantine-color-error': 'var(--error)',
    '--mantine-color-placeholder': 'var(--on-surface-variant)',
    '--mantine-color-text': 'var(--on-surface)',
};

/** Converts each token of `palette` to a CSS variable: `onSurface` becomes `--on-surface`. */
export const toCssVariables = (palette) => mapKeys(palette, (_, token) => `--${kebabCase(token)}`);

export const resolveCssVariables = () => ({
    variables: {},
    light: { ...toCssVariables(LIGHT_PALETTE), ...MANTINE_VARIABLES },
    dark: { ...toCssVariables(DARK_PALETTE), ...MANTINE_VARIABLES },
});

export const THEME = createTheme({
    colors: Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(LIGHT_PALETTE[tone])])),
    primaryColor: 'primary',
    variantColorResolver: (input) => ({
        ...defaultVariantColorsResolver(input),
        ...(input.variant === 'filled' && { color: 'var(--on-primary)' }),
    }),
    fontFamily: 'Pretendard, system-ui, sans-serif',
    fontSizes: { xs: '0.8125rem' },
    headings: {
        textWrap: 'balance',
        sizes: {
            h1: { fontSize: '1.625rem', lineHeight: '1.3' },
            h2: { fontSize: '1.125rem', lineHeight: '1.4' },
            h3: { fontSize: '1.125rem', lineHeight: '1.4' },
        },
    },
    spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.5rem', xl: '2rem' },
    radius: { xs: '6px', sm: '10px', md: '12px', lg: '16px', xl: '24px' },
    defaultRadius: 'md',
    cursorType: 'pointer',
    respectReducedMotion: true,
    components: {
        Anchor: { defaultProps: { fw: 700 } },
        Badge: {
            defaultProps: { variant: 'light', size: 'lg', radius: 'sm' },
            classNames: { root: classes.badge },
        },
        Button: { defaultProps: { size: 'md' }, classNames: { root: classes.button } },
        Checkbox: { ...TOGGLE, defaultProps: { ...TOGGLE.defaultProps, radius: 'xs' } },
        Chip: { classNames: { label: classes.chip }, defaultProps: { icon: null, radius: 'md' } },
        DrawerHeader: { defaultProps: { role: 'presentation' } },
        Input: { classNames: { wrapper: classes.input } },
        InputWrapper: { classNames: { label: classes.label } },
        Menu: {
            defaultProps: {
                position: 'bottom-end',
                shadow: 'md',
                withInitialFocusPlaceholder: false,
                withinPortal: false,
            },
            classNames: { dropdown: classes.menu, item: classes.menuItem },
        },
        Modal: {
            defaultProps: { centered: true, radius: 'xl', padding: 'lg', size: 480, xOffset: 12 },
            classNames: { title: classes.modalTitle },
        },
        ModalHeader: { defaultProps: { role: 'presentation' } },
        NativeSelect: FIELD,
        PasswordInput: FIELD,
        Radio: TOGGLE,
        Textarea: FIELD,
        TextInput: FIELD,
    },
});
