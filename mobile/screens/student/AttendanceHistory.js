import { countAttendance, MARKED_STATES } from '@madang/domain/attendance/states';
import { getMonthRange, toMonth } from '@madang/domain/dates';
import { joinDetails } from '@madang/domain/formatters';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { useMemo, useState } from 'react';

import {
    AppText,
    Card,
    HintText,
    ListRow,
    LiveContent,
    MonthCalendar,
    Row,
    RowGroup,
    Sheet,
    Stack,
} from '../../components';
import { useStudentAgenda } from '../../src/hooks/useStudentAgenda';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import { ATTENDANCE_APPEARANCE } from '../../src/theme/statuses';
import AttendancePill from './AttendancePill';
import { describeRowKind } from './describeRowKind';

/** In order of precedence: a day with several classes shows the first of these that it has. */
const STATE_PRECEDENCE = ['absent', 'late', 'excused', 'present'];

const buildMarkings = (rows, t) =>
    mapValues(groupBy(rows, 'date'), (dateRows) => {
        const state =
            STATE_PRECEDENCE.find((candidate) => dateRows.some((row) => row.state === candidate)) ??
            'expected';
        const { tone, icon } = ATTENDANCE_APPEARANCE[state];
        return {
            fill: `${tone}Container`,
            color: tone,
            icon,
            label: t(`attendance.states.${state}`),
        };
    });

const MonthTotals = ({ rows }) => {
    const { t } = useText();
    const counts = countAttendance(rows);
    return (
        <Card>
            <Row>
                {MARKED_STATES.map((state) => (
                    <Stack
                        key={state}
                        accessible
                        aria-label={`${t(`attendance.states.${state}`)} ${counts[state]}`}
                        gap={null}
                        isFlexible
                    >
                        <AppText
                            variant="title"
                            color={ATTENDANCE_APPEARANCE[state].tone}
                            isCentered
                        >
                            {counts[state]}
                        </AppText>
                        <HintText isCentered isCompact>
                            {t(`attendance.states.${state}`)}
                        </HintText>
                    </Stack>
                ))}
            </Row>
        </Card>
    );
};

/** One student's month, for staff and guardians. `renderFooter(rows)` adds to it. */
const AttendanceHistory = ({ student, renderFooter }) => {
    const { t, formatDateWithWeekday, formatTimeRange } = useText();
    const today = useToday();
    const [month, setMonth] = useState(toMonth(today));
    const [selectedDate, setSelectedDate] = useState(null);
    const students = useMemo(() => [student], [student]);
    const subscription = useStudentAgenda(students, getMonthRange(month));
    const rows = subscription.data?.rosterRows ?? [];
    const selectedRows = rows.filter(({ date }) => date === selectedDate);

    return (
        <>
            <MonthCalendar
                month={month}
                onMonthChange={setMonth}
                markings={buildMarkings(rows, t)}
                onDatePress={setSelectedDate}
            />
            <LiveContent subscription={subscription} isInline>
                {() => (
                    <>
                        <MonthTotals rows={rows} />
                        {renderFooter?.(rows)}
                    </>
                )}
            </LiveContent>
            {selectedDate && (
                <Sheet
                    title={formatDateWithWeekday(selectedDate)}
                    message={selectedRows.length === 0 && t('schedule.noClassesOnDay')}
                    onClose={() => setSelectedDate(null)}
                >
                    {selectedRows.map((row) => (
                        <RowGroup key={row.id}>
                            <ListRow
                                title={row.classTitle}
                                subtitle={joinDetails(
                                    formatTimeRange(row),
                                    describeRowKind(row, t),
                                    row.absenceReport?.reason,
                                )}
                                trailing={<AttendancePill row={row} />}
                            />
                        </RowGroup>
                    ))}
                </Sheet>
            )}
        </>
    );
};

export default AttendanceHistory;
