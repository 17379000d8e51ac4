import { listExpectedRows } from '@madang/domain/attendance/roster';
import { addDays, combineDateAndTime, listDates, MINUTE_MS, toInstant } from '@madang/domain/dates';

const USUAL_STATES = [...Array(34).fill('present'), 'late', 'late', 'excused', 'absent'];
const ABSENTEE_INDEX = 4;
const ABSENCE_STREAK_DAYS = 9;

/** Returns the marks of every class that has begun. One student has missed their latest classes. */
export const generateAttendance = ({
    random,
    nowMs,
    today,
    firstDate,
    classSessions,
    students,
}) => {
    const drawState = ({ studentId, date }) => {
        const isAbsentee =
            studentId === students[ABSENTEE_INDEX].id &&
            date >= addDays(today, -ABSENCE_STREAK_DAYS);
        return isAbsentee ? 'absent' : random.drawItem(USUAL_STATES);
    };
    const getStartMs = ({ date, start }) => Date.parse(combineDateAndTime(date, start));

    const markRow = (row) => {
        const state = drawState(row);
        const offsetMinutes =
            state === 'present' ? random.drawInteger(-9, 0) : random.drawInteger(6, 14);
        const markedAt = toInstant(Math.min(nowMs, getStartMs(row) + offsetMinutes * MINUTE_MS));
        const markedBy = classSessions.find(({ id }) => id === row.classId).instructorId;
        return { ...row, state, markedBy, markedAt, tappedAt: markedAt, notifiedState: state };
    };

    // The first student is on the running shuttle, so they are not in class yet.
    const isMarked = (row) =>
        getStartMs(row) < nowMs && !(row.date === today && row.studentId === students[0].id);
    return listDates(firstDate, today)
        .flatMap((date) => listExpectedRows({ date, classSessions, students, cancellations: [] }))
        .filter(isMarked)
        .map(markRow);
};
