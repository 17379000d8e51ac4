import { RADII, SPACING, TOUCH_TARGET_SIZE, useStyles } from '../../src/theme';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import Touchable from './Touchable';

const CHIP_HEIGHT = 40;
const VERTICAL_SLOP = (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2;
const HIT_SLOP = { top: VERTICAL_SLOP, bottom: VERTICAL_SLOP };

/** A chip with `hasMenu` is a button that opens a list. Otherwise it is one of several choices. */
const Chip = ({ label, isSelected, hasMenu, role = 'radio', onPress }) => {
    const styles = useStyles(createStyles);
    const color = isSelected ? 'onPrimary' : 'onSurface';
    const choiceProps = hasMenu ? {} : { role, 'aria-checked': isSelected };

    return (
        <Touchable
            {...choiceProps}
            hitSlop={HIT_SLOP}
            onPress={onPress}
            style={[styles.chip, hasMenu && styles.withMenu, isSelected && styles.selected]}
        >
            <AppText variant="secondaryBold" color={color} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
            {hasMenu && <Icon name="menu-down" size={20} color={color} />}
        </Touchable>
    );
};

const createStyles = (colors) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        minWidth: TOUCH_TARGET_SIZE,
        maxWidth: 280,
        minHeight: CHIP_HEIGHT,
        paddingLeft: 14,
        paddingRight: 14,
        borderWidth: 1,
        borderRadius: RADII.round,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    withMenu: { paddingRight: SPACING.sm },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
});

export default Chip;
