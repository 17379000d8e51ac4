import { getHourRange, groupOverlappingClasses } from '@madang/domain/classes/timetable';
import {
    addDays,
    getWeekday,
    getWeekRange,
    listWeekDates,
    toMinuteOfDay,
    toTimeOfDay,
} from '@madang/domain/dates';
import range from 'lodash/range';
import { View } from 'react-native';

import { Card, HintText, PeriodPager, Touchable, WeekStrip } from '../../components';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import { SPACING, useStyles } from '../../src/theme';
import GridBlock from './GridBlock';

const HOUR_HEIGHT = 56;
const HOUR_LABEL_WIDTH = 22;

/**
 * The 7-day grid of the week that contains `date`, from this week on. `listClasses(date)` returns a
 * day's classes, each with its `cancellation`. An empty hour can be pressed if `onSlotPress` is given.
 */
const WeekGrid = ({ date, onDateChange, listClasses, onBlockPress, onSlotPress }) => {
    const { t, formatDateRange } = useText();
    const styles = useStyles(createStyles);
    const today = useToday();
    const weekDates = listWeekDates(date);
    const { startHour, endHour } = getHourRange(weekDates.flatMap(listClasses));
    const hours = range(startHour, endHour);

    const getOffset = (time) => (toMinuteOfDay(time) / 60 - startHour) * HOUR_HEIGHT;

    const renderSlot = (weekday, hour) => {
        const slot = { weekday, start: toTimeOfDay(hour * 60) };
        return onSlotPress ? (
            <Touchable
                key={hour}
                aria-label={t('schedule.addAtSlot', slot)}
                onPress={() => onSlotPress(slot)}
                style={styles.slot}
            />
        ) : (
            <View key={hour} style={styles.slot} />
        );
    };

    const renderColumn = (columnDate) => (
        <View key={columnDate} style={styles.column}>
            {hours.map((hour) => renderSlot(getWeekday(columnDate), hour))}
            {groupOverlappingClasses(listClasses(columnDate)).map((block) => (
                <GridBlock
                    key={block.start}
                    block={block}
                    frame={{
                        top: getOffset(block.start) + 2,
                        height: getOffset(block.end) - getOffset(block.start) - 3,
                    }}
                    onPress={() => {
                        onDateChange(columnDate);
                        onBlockPress?.(block);
                    }}
                />
            ))}
        </View>
    );

    return (
        <Card style={styles.card}>
            <View style={styles.pager}>
                <PeriodPager
                    unit="week"
                    label={formatDateRange(getWeekRange(date))}
                    isAtStart={weekDates[0] <= today}
                    onStep={(step) => onDateChange(addDays(date, step * 7))}
                />
            </View>
            <View style={styles.days}>
                <WeekStrip value={date} onChange={onDateChange} />
            </View>
            <View style={styles.grid}>
                <View aria-hidden>
                    {hours.map((hour) => (
                        <HintText
                            key={hour}
                            variant="caption"
                            allowFontScaling={false}
                            isCentered
                            style={styles.hour}
                        >
                            {hour}
                        </HintText>
                    ))}
                </View>
                {weekDates.map(renderColumn)}
            </View>
        </Card>
    );
};

const createStyles = (colors) => ({
    card: { padding: SPACING.xs, paddingLeft: 0, paddingBottom: SPACING.sm },
    pager: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.sm },
    days: { marginLeft: HOUR_LABEL_WIDTH },
    grid: { flexDirection: 'row' },
    hour: { top: -7, width: HOUR_LABEL_WIDTH, height: HOUR_HEIGHT },
    column: { flex: 1 },
    slot: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: colors.outlineVariant },
});

export default WeekGrid;
