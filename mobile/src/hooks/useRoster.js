import { overlayMarks } from '@madang/domain/attendance/overlay';
import { buildRoster } from '@madang/domain/attendance/roster';
import { useCallback } from 'react';

import { queryAbsenceReports, queryAbsenceReportsFrom } from '../api/absenceReports';
import { queryAttendance, queryAttendanceFrom } from '../api/attendance';
import { queryCancellations, queryCancellationsFrom, queryClassSessions } from '../api/classes';
import { queryActiveStudents } from '../api/students';
import { useQueuedPayloads } from './useMarkQueue';
import { useMembership } from './useMembership';
import { useDerivedData, useSubscription } from './useSubscription';
import { useToday } from './useTime';

const buildTodayQueries = (academyId, today) => ({
    attendanceRows: queryAttendanceFrom(academyId, today),
    cancellations: queryCancellationsFrom(academyId, today),
    absenceReports: queryAbsenceReportsFrom(academyId, today),
});

const buildDateQueries = (academyId, date) => ({
    attendanceRows: queryAttendance(academyId, date),
    cancellations: queryCancellations(academyId, { startDate: date, endDate: date }),
    absenceReports: queryAbsenceReports(academyId, { startDate: date, endDate: date }),
});

/** Subscribes staff to `rosterRows` of `date`, with the queued marks applied, and to its sources. */
export const useRoster = (date) => {
    const { academyId } = useMembership();
    const buildQueries = date === useToday() ? buildTodayQueries : buildDateQueries;
    const marks = useQueuedPayloads('attendance', academyId);
    const subscription = useSubscription({
        classSessions: queryClassSessions(academyId),
        students: queryActiveStudents(academyId),
        ...buildQueries(academyId, date),
    });

    const deriveRows = useCallback(
        (sources) => {
            const attendanceRows = overlayMarks({ ...sources, marks });
            return { rosterRows: buildRoster({ ...sources, date, attendanceRows }) };
        },
        [date, marks],
    );
    return useDerivedData(subscription, deriveRows);
};
