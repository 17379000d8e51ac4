import { getMarkRefusal } from '@madang/domain/attendance/marks';
import { getAttendanceId } from '@madang/domain/attendance/rows';
import { countAttendance } from '@madang/domain/attendance/states';
import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import { useCallback } from 'react';

import { Button, CardList, FilterChips, NoMatches, Notice } from '../../../components';
import { useMarkQueue, useQueueState } from '../../../src/hooks/useMarkQueue';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSheet } from '../../../src/hooks/useSheet';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { isPending } from '../../../src/queue/createQueueStore';
import { buildAttendanceEntry } from '../../../src/queue/entries';
import AttendanceRow from './AttendanceRow';
import ClassHeader from './ClassHeader';
import EmptyRoster from './EmptyRoster';
import GuestSheet from './GuestSheet';
import StateSheet from './StateSheet';
import { ROW_FILTERS, useRowFilter } from './useRowFilter';

const usePendingRowIds = () =>
    new Set(
        useQueueState(({ entries }) =>
            entries
                .filter((entry) => entry.type === 'attendance' && isPending(entry))
                .map(({ payload }) => getAttendanceId(payload)),
        ),
    );

/** The rows of `date`, narrowed by a state `filter` and optionally to one `classId`. */
const RosterList = ({ roster, date, filter, classId, onFilterChange }) => {
    const { t, describeFailure } = useText();
    const { member } = useMembership();
    const queue = useMarkQueue();
    const sheet = useSheet();
    const { open: openSheet } = sheet;
    const pendingRowIds = usePendingRowIds();
    const refusal = getMarkRefusal({ date, today: useToday(), role: member.role });

    const rowsByClassId = groupBy(roster.rosterRows, 'classId');
    const rows = rowsByClassId[classId] ?? roster.rosterRows;
    const counts = countAttendance(rows);
    const visibleRows = useRowFilter(rows, filter);
    const visibleRowsByClassId = groupBy(visibleRows, 'classId');
    const sections = uniq(map(visibleRows, 'classId')).map((key) => ({
        key,
        data: visibleRowsByClassId[key],
    }));

    const markRows = useCallback(
        (markedRows, state) =>
            queue.addEntries(markedRows.map((row) => buildAttendanceEntry(queue, row, state))),
        [queue],
    );
    const pickState = useCallback((row) => openSheet('state', row), [openSheet]);

    const header = rows.length > 0 && (
        <>
            <FilterChips
                options={ROW_FILTERS.map((value) => ({
                    value,
                    label: `${t(`attendance.filters.${value}`)} ${counts[value]}`,
                }))}
                value={filter}
                onChange={(value) => onFilterChange({ filter: value })}
            />
            {rows !== roster.rosterRows && (
                <Button
                    isSmall
                    variant="accent"
                    label={t('attendance.showAllClasses')}
                    onPress={() => onFilterChange({ classId: undefined })}
                />
            )}
            {refusal && (
                <Notice
                    tone="neutral"
                    icon="lock-outline"
                    message={describeFailure({ errorCode: refusal })}
                />
            )}
        </>
    );
    const emptyState =
        rows.length > 0 ? (
            <NoMatches onClear={() => onFilterChange({ filter: 'total' })} />
        ) : (
            <EmptyRoster
                roster={roster}
                date={date}
                onAddGuest={refusal ? null : () => openSheet('guest')}
            />
        );

    return (
        <>
            <CardList
                header={header}
                sections={sections}
                renderSectionHeader={({ key }) => (
                    <ClassHeader
                        rows={rowsByClassId[key]}
                        isLocked={Boolean(refusal)}
                        onMark={markRows}
                        onAddGuest={() => openSheet('guest', key)}
                    />
                )}
                renderRow={(row) => (
                    <AttendanceRow
                        {...row}
                        isUnsent={pendingRowIds.has(row.id)}
                        isLocked={Boolean(refusal)}
                        onMark={markRows}
                        onPickState={pickState}
                    />
                )}
                emptyState={emptyState}
            />
            {sheet.name === 'state' && (
                <StateSheet
                    row={sheet.subject}
                    onSelect={(state) => markRows([sheet.subject], state)}
                    onClose={sheet.close}
                />
            )}
            {sheet.name === 'guest' && (
                <GuestSheet
                    roster={roster}
                    date={date}
                    classId={sheet.subject}
                    onAdd={(row) => markRows([row], 'present')}
                    onClose={sheet.close}
                />
            )}
        </>
    );
};

export default RosterList;
