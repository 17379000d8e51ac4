import { WEEKDAYS } from '@madang/domain/dates';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { useText } from '../../src/hooks/useText';
import { RADII, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../src/theme';
import AppText from '../display/AppText';
import Icon from '../display/Icon';
import Card from '../layout/Card';
import MonthPager from './MonthPager';
import Touchable from './Touchable';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

const WeekdayHeader = () => {
    const { formatShortWeekday } = useText();
    return (
        <View style={styles.weekdays}>
            {WEEKDAYS.map((weekday) => (
                <AppText
                    key={weekday}
                    variant="caption"
                    color="onSurfaceVariant"
                    isCentered
                    isCompact
                    style={styles.weekday}
                >
                    {formatShortWeekday(weekday)}
                </AppText>
            ))}
        </View>
    );
};

const CalendarDay = ({ date, state, marking = {}, onPress }) => {
    const { formatDateWithWeekday } = useText();
    const colors = useColors();
    const { fill, color, icon, label } = marking;
    const isDisabled = state === 'disabled';

    return (
        <Touchable
            aria-label={[formatDateWithWeekday(date.dateString), label].filter(Boolean).join(', ')}
            disabled={isDisabled}
            onPress={() => onPress(date)}
            style={[styles.day, { backgroundColor: colors[fill] }]}
        >
            <AppText
                variant={color ? 'bodyBold' : 'body'}
                color={isDisabled ? 'outline' : color}
                isCompact
            >
                {date.day}
            </AppText>
            {icon && <Icon name={icon} size={14} color={color} />}
        </Touchable>
    );
};

/** `markings` maps a date to `{ fill, color, icon, label }`, whose colors are token names. */
const MonthCalendar = ({ month, onMonthChange, markings, minDate, maxDate, onDatePress }) => (
    <Card>
        <MonthPager month={month} onChange={onMonthChange} />
        <Calendar
            key={month}
            initialDate={`${month}-01`}
            firstDay={MONDAY}
            hideExtraDays
            minDate={minDate}
            maxDate={maxDate}
            markedDates={markings}
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            onDayPress={({ dateString }) => onDatePress(dateString)}
            theme={CALENDAR_THEME}
            style={styles.calendar}
        />
    </Card>
);

const styles = StyleSheet.create({
    calendar: { marginHorizontal: -SPACING.md, marginBottom: -SPACING.sm },
    weekdays: { flexDirection: 'row', paddingVertical: SPACING.sm },
    weekday: { flex: 1 },
    day: {
        alignSelf: 'stretch',
        height: TOUCH_TARGET_SIZE,
        margin: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.control,
    },
});

export default MonthCalendar;
