import { joinDetails } from '@madang/domain/formatters';
import { getGivenName } from '@madang/domain/names';
import { isOnLeave } from '@madang/domain/students/enrollments';
import { useNavigation } from '@react-navigation/native';

import { ListRow, NameBadge, StatusPill } from '../../components';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import AttendancePill from '../student/AttendancePill';
import { describeRowKind } from '../student/describeRowKind';

const EntryPill = ({ entry: { date, student, row, cancellation } }) => {
    const { t } = useText();
    const today = useToday();
    if (row) {
        return (row.state !== 'expected' || date === today) && <AttendancePill row={row} />;
    }
    if (cancellation) {
        return <StatusPill label={t('schedule.cancelled')} />;
    }
    return (
        isOnLeave(student, date) && (
            <StatusPill tone="info" label={t('students.statuses.onLeave')} />
        )
    );
};

/** One entry of `listScheduleEntries`. `isDetailed` adds the instructor, the room and the plan note. */
const ScheduleEntryRow = ({ entry, isDetailed }) => {
    const { t, formatTimeRange } = useText();
    const navigation = useNavigation();
    const { student, classSession, row, cancellation } = entry;
    const summary = joinDetails(
        formatTimeRange(classSession),
        row && describeRowKind(row, t),
        (cancellation ?? row?.absenceReport)?.reason,
    );
    const details = isDetailed
        ? [joinDetails(classSession.instructorName, classSession.room), classSession.planNote]
        : [];

    return (
        <ListRow
            leading={<NameBadge name={student.name} />}
            title={joinDetails(getGivenName(student.name), classSession.title)}
            subtitle={[summary, ...details].filter(Boolean).join('\n')}
            trailing={<EntryPill entry={entry} />}
            onPress={() => navigation.navigate('Child', { studentId: student.id })}
        />
    );
};

export default ScheduleEntryRow;
