import { CONTROL_HEIGHT, RADII, useStyles } from '../../src/theme';

/** Returns the style of the box around a text or picker field. */
export const useFieldFrame = ({ hasError, isFocused }) => {
    const styles = useStyles(createStyles);
    return [styles.frame, isFocused && styles.focused, hasError && styles.invalid];
};

/** The padding and the border add up to the same width in each state, so the text does not move. */
const createStyles = (colors) => ({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: CONTROL_HEIGHT,
        padding: 1,
        borderWidth: 1,
        borderRadius: RADII.control,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
    },
    focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
    invalid: { padding: 0, borderWidth: 2, borderColor: colors.error },
});
