import { buildRoster } from '@madang/domain/attendance/roster';
import { listDates } from '@madang/domain/dates';
import { getSeatClassIds } from '@madang/domain/students/enrollments';
import map from 'lodash/map';
import union from 'lodash/union';
import { useCallback } from 'react';

import { queryStudentAbsenceReports, queryStudentAbsenceReportsFrom } from '../api/absenceReports';
import { queryStudentAttendance, queryStudentAttendanceFrom } from '../api/attendance';
import { queryCancellations, queryCancellationsFrom, queryClassSession } from '../api/classes';
import { useMembership } from './useMembership';
import { useDerivedData, useSubscription } from './useSubscription';
import { useToday } from './useTime';

const buildUpcomingQueries = (academyId, students, { startDate }) => ({
    attendanceRows: students.map((student) => queryStudentAttendanceFrom(student, startDate)),
    absenceReports: students.map((student) => queryStudentAbsenceReportsFrom(student, startDate)),
    cancellations: queryCancellationsFrom(academyId, startDate),
});

const buildRangeQueries = (academyId, students, range) => ({
    attendanceRows: students.map((student) => queryStudentAttendance(student, range)),
    absenceReports: students.map((student) => queryStudentAbsenceReports(student, range)),
    cancellations: queryCancellations(academyId, range),
});

/**
 * Subscribes to `rosterRows` of `students` from `startDate` through `endDate`, and to its sources.
 * It reads only those students' documents and classes, so a guardian may use it.
 */
export const useStudentAgenda = (students, { startDate, endDate }) => {
    const { academyId } = useMembership();
    const buildQueries = startDate === useToday() ? buildUpcomingQueries : buildRangeQueries;
    const queries = buildQueries(academyId, students, { startDate, endDate });

    // A make-up is in a class that the student is not enrolled in, so its row names the class.
    const attendanceRows = useSubscription(queries).data?.attendanceRows;
    const enrolledClassIds = students.flatMap(({ enrollments }) =>
        getSeatClassIds(enrollments, startDate),
    );
    const classIds = union(enrolledClassIds, map(attendanceRows, 'classId'));
    const subscription = useSubscription({
        ...queries,
        classSessions: classIds.map(queryClassSession),
    });

    const deriveRows = useCallback(
        (sources) => ({
            rosterRows: listDates(startDate, endDate).flatMap((date) =>
                buildRoster({ ...sources, students, date }),
            ),
        }),
        [endDate, startDate, students],
    );
    return useDerivedData(subscription, deriveRows);
};
