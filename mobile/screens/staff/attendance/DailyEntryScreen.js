import map from 'lodash/map';
import { useState } from 'react';
import { View } from 'react-native';

import { DateSheet, LiveContent, TabScreen, WeekStrip } from '../../../components';
import { generateAttendanceRows } from '../../../src/api/attendance';
import { useBackgroundCall } from '../../../src/hooks/useBackgroundCall';
import { useMembership } from '../../../src/hooks/useMembership';
import { useRoster } from '../../../src/hooks/useRoster';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { SPACING, useStyles } from '../../../src/theme';
import RosterList from './RosterList';

const DailyEntryScreen = ({ navigation, route }) => {
    const { t, formatMonthDay } = useText();
    const { academyId } = useMembership();
    const styles = useStyles(createStyles);
    const today = useToday();
    const { date = today, filter = 'total', classId } = route.params ?? {};
    const [isPickingDate, setIsPickingDate] = useState(false);
    const subscription = useRoster(date);

    const { data } = subscription;
    const storedIds = new Set(map(data?.attendanceRows, 'id'));
    const hasUnstoredRows = date <= today && data?.rosterRows.some(({ id }) => !storedIds.has(id));
    useBackgroundCall(generateAttendanceRows, hasUnstoredRows && { academyId, date });

    // Today is not stored as a date, so that the screen follows it past midnight.
    const selectDate = (newDate) =>
        navigation.setParams({ date: newDate === today ? undefined : newDate, classId: undefined });

    return (
        <TabScreen title={formatMonthDay(date)} onTitlePress={() => setIsPickingDate(true)}>
            <View style={styles.week}>
                <WeekStrip value={date} onChange={selectDate} />
            </View>
            <LiveContent subscription={subscription}>
                {(roster) => (
                    <RosterList
                        key={`${date}/${classId}`}
                        roster={roster}
                        date={date}
                        filter={filter}
                        classId={classId}
                        onFilterChange={navigation.setParams}
                    />
                )}
            </LiveContent>
            {isPickingDate && (
                <DateSheet
                    title={t('attendance.pickDate')}
                    value={date}
                    onSelect={selectDate}
                    onClose={() => setIsPickingDate(false)}
                />
            )}
        </TabScreen>
    );
};

const createStyles = (colors) => ({
    week: {
        paddingVertical: SPACING.sm,
        paddingHorizontal: SPACING.md,
        borderBottomWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
    },
});

export default DailyEntryScreen;
