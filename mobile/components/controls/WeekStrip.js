import { getWeekday, listWeekDates } from '@madang/domain/dates';
import { View } from 'react-native';

import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import { CONTROL_HEIGHT, RADII, useStyles } from '../../src/theme';
import AppText from '../display/AppText';
import Touchable from './Touchable';

/** Selects a date in the week of `value`. */
const WeekStrip = ({ value, onChange }) => {
    const { formatDateWithWeekday, formatShortWeekday } = useText();
    const today = useToday();
    const styles = useStyles(createStyles);

    const renderDay = (date) => {
        const isSelected = date === value;
        const unselectedColor = date === today ? 'primary' : undefined;
        const color = isSelected ? 'onPrimary' : unselectedColor;
        return (
            <Touchable
                key={date}
                role="radio"
                aria-checked={isSelected}
                aria-label={formatDateWithWeekday(date)}
                onPress={() => onChange(date)}
                style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
            >
                <AppText variant="caption" color={color ?? 'onSurfaceVariant'} isCompact>
                    {formatShortWeekday(getWeekday(date))}
                </AppText>
                <AppText variant="bodyBold" color={color} isCompact>
                    {Number(date.slice(8))}
                </AppText>
            </Touchable>
        );
    };

    return <View style={styles.strip}>{listWeekDates(value).map(renderDay)}</View>;
};

const createStyles = (colors) => ({
    strip: { flexDirection: 'row' },
    day: {
        flex: 1,
        minHeight: CONTROL_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.control,
    },
    today: { backgroundColor: colors.primaryContainer },
    selected: { backgroundColor: colors.primary },
});

export default WeekStrip;
