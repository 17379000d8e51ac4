import { WEEKDAYS } from '@madang/domain/dates';

import { useText } from '../../src/hooks/useText';
import { RADII, TOUCH_TARGET_SIZE, useStyles } from '../../src/theme';
import Touchable from '../controls/Touchable';
import AppText from '../display/AppText';
import Row from '../layout/Row';

const WeekdayToggles = ({ selectedWeekdays, onToggle }) => {
    const { formatWeekday, formatShortWeekday } = useText();
    const styles = useStyles(createStyles);

    const renderToggle = (weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
            <Touchable
                key={weekday}
                role="checkbox"
                aria-checked={isSelected}
                aria-label={formatWeekday(weekday)}
                hitSlop={2}
                onPress={() => onToggle(weekday)}
                style={[styles.toggle, isSelected && styles.selected]}
            >
                <AppText
                    variant="secondaryBold"
                    color={isSelected ? 'onPrimary' : 'onSurface'}
                    isCompact
                >
                    {formatShortWeekday(weekday)}
                </AppText>
            </Touchable>
        );
    };

    return <Row gap="xs">{WEEKDAYS.map(renderToggle)}</Row>;
};

const createStyles = (colors) => ({
    toggle: {
        flex: 1,
        height: TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: RADII.control,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});

export default WeekdayToggles;
