import { isMarkedOnItsDate } from '@madang/domain/attendance/marks';
import { hasEntered } from '@madang/domain/attendance/states';
import { toKoreaTime } from '@madang/domain/dates';

import { StatusPill } from '../../components';
import { useText } from '../../src/hooks/useText';
import { ATTENDANCE_APPEARANCE } from '../../src/theme/statuses';

const AttendancePill = ({ row }) => {
    const { t } = useText();
    const { state, markedAt } = row;
    const { tone, icon } = ATTENDANCE_APPEARANCE[state];
    const label =
        hasEntered(row) && isMarkedOnItsDate(row)
            ? t(`attendance.entryTimes.${state}`, { time: toKoreaTime(markedAt) })
            : t(`attendance.states.${state}`);
    return <StatusPill label={label} tone={tone} icon={state === 'expected' ? null : icon} />;
};

export default AttendancePill;
