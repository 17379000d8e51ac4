import { buildRoster } from '@madang/domain/attendance/roster';
import { countAttendance, MARKED_STATES } from '@madang/domain/attendance/states';
import { getWeekday, listDates } from '@madang/domain/dates';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { buildSheet, defineColumns } from './workbook.js';

const GRID_COLUMN_WIDTH = 9;

/** One row for each student and class title, one column for each date of `period`. */
export const buildAttendanceSheets = (documents, { t, period, today }) => {
    const sources = {
        ...documents,
        attendanceRows: documents.attendance,
        cancellations: documents.classCancellations,
    };
    const dates = listDates(period.startDate, period.endDate);
    const rosterRows = dates
        .filter((date) => date <= today)
        .flatMap((date) => buildRoster({ ...sources, date }));
    const groups = groupBy(rosterRows, ({ studentId, classTitle }) => `${studentId} ${classTitle}`);
    const gridRows = Object.values(groups).map((rows) => ({
        studentName: rows[0].studentName,
        classTitle: rows[0].classTitle,
        rowsByDate: groupBy(rows, 'date'),
        counts: countAttendance(rows),
    }));

    const formatState = (state) => t(`workbooks.attendance.states.${state}`);
    const columns = [
        ...defineColumns(t, 'workbooks.columns', {
            student: ({ studentName }) => studentName,
            class: ({ classTitle }) => classTitle,
        }),
        ...dates.map((date, dayIndex) => ({
            header: t('workbooks.attendance.day', { day: dayIndex + 1, weekday: getWeekday(date) }),
            width: GRID_COLUMN_WIDTH,
            getValue: ({ rowsByDate }) =>
                rowsByDate[date]?.map(({ state }) => formatState(state)).join(', '),
        })),
        ...MARKED_STATES.map((state) => ({
            header: formatState(state),
            width: GRID_COLUMN_WIDTH,
            getValue: ({ counts }) => counts[state],
        })),
    ];
    return [
        buildSheet(
            t('workbooks.attendance.title'),
            columns,
            sortBy(gridRows, 'studentName', 'classTitle'),
        ),
    ];
};
