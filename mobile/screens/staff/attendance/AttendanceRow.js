import { isMarkedOnItsDate } from '@madang/domain/attendance/marks';
import {
    ATTENDANCE_STATES,
    getNextAttendanceState,
    hasEntered,
} from '@madang/domain/attendance/states';
import { toKoreaDate, toKoreaTime } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ListRow, NameBadge } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { RADII, SPACING, useToneBackground } from '../../../src/theme';
import { ATTENDANCE_APPEARANCE } from '../../../src/theme/statuses';
import { describeRowKind } from '../../student/describeRowKind';

const describeMark = ({ state, markedAt, date, absenceReport }, today, t) => {
    if (absenceReport) {
        return absenceReport.reason
            ? t('attendance.reportedReason', { reason: absenceReport.reason })
            : t('attendance.reported');
    }
    if (state === 'expected') {
        return t(date < today ? 'attendance.neverMarked' : 'attendance.filters.unmarked');
    }
    if (!isMarkedOnItsDate({ date, markedAt })) {
        return t('attendance.markedOn', { date: toKoreaDate(markedAt) });
    }
    return t(hasEntered({ state }) ? 'attendance.arrivedAt' : 'attendance.markedAt', {
        time: toKoreaTime(markedAt),
    });
};

/** Takes the row's fields as props, so that `memo` skips it while other rows change. */
const AttendanceRow = memo(({ isUnsent, isLocked, onMark, onPickState, ...row }) => {
    const { t } = useText();
    const today = useToday();
    const { tone, icon } = ATTENDANCE_APPEARANCE[row.state];
    const stateLabel = t(`attendance.states.${row.state}`);
    const stateActions = ATTENDANCE_STATES.map((name) => ({
        name,
        label: t(`attendance.states.${name}`),
    }));
    const subtitle = joinDetails(
        describeRowKind(row, t),
        isUnsent ? t('queue.waiting') : describeMark(row, today, t),
    );

    return (
        <ListRow
            aria-label={`${row.studentName}, ${stateLabel}`}
            accessibilityHint={subtitle}
            accessibilityActions={isLocked ? [] : stateActions}
            onAccessibilityAction={({ nativeEvent }) => onMark([row], nativeEvent.actionName)}
            disabled={isLocked}
            onPress={() => onMark([row], getNextAttendanceState(row.state))}
            onLongPress={() => onPickState(row)}
            leading={<NameBadge name={row.studentName} />}
            title={row.studentName}
            subtitle={subtitle}
            subtitleLineCount={1}
            trailing={
                <View style={[styles.state, useToneBackground(tone)]}>
                    <Icon name={icon} size={18} color={tone} />
                    <AppText variant="secondaryBold" color={tone} isCompact>
                        {stateLabel}
                    </AppText>
                </View>
            }
        />
    );
});

const styles = StyleSheet.create({
    state: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        width: 108,
        height: 44,
        borderRadius: RADII.control,
    },
});

export default AttendanceRow;
