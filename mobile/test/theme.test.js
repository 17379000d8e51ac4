import { THEMES } from '../src/theme';

const TONES = ['primary', 'success', 'warning', 'error', 'info', 'neutral'];

const TEXT_PAIRS = [
    ...['onSurface', 'onSurfaceVariant', ...TONES].flatMap((text) => [
        [text, 'surface'],
        [text, 'background'],
    ]),
    ...TONES.map((tone) => [tone, `${tone}Container`]),
    ['onSurface', 'primaryContainer'],
    ['onSurfaceVariant', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onError', 'error'],
    ['onHero', 'hero'],
    ['onHero', 'heroVariant'],
];

/** The relative luminance of WCAG 2. */
const getLuminance = (hexColor) => {
    const [red, green, blue] = hexColor
        .match(/\w\w/g)
        .map((digits) => parseInt(digits, 16) / 255)
        .map((channel) =>
            channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
        );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

describe.each(['light', 'dark'])('the %s theme', (themeName) => {
    test.each(TEXT_PAIRS)('shows %s on %s with a contrast of at least 4.5', (...tokens) => {
        const luminances = tokens.map(
            (token) => getLuminance(THEMES[themeName].colors[token]) + 0.05,
        );

        expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    });
});
