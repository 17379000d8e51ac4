import { isHeldOnDate } from '../classes/occurrences.js';
import { isEnrolledOnDate, isOnLeave } from '../students/enrollments.js';

/** Returns whether `row` is a booked make-up that nobody has marked. */
export const isOpenBooking = (row) => row.makeUpForId !== null && row.state === 'expected';

/** Returns the ids of the students who take a seat in the class on `date`: enrolled or booked. */
export const listSeatedStudentIds = ({ classSession, date, students, attendanceRows }) => [
    ...students
        .filter((student) => isEnrolledOnDate(student, classSession.id, date))
        .map(({ id }) => id),
    ...attendanceRows
        .filter((row) => row.classId === classSession.id && row.date === date && isOpenBooking(row))
        .map(({ studentId }) => studentId),
];

/** Returns why `student` cannot be booked into `classSession` on `date`, as an `errorCode`, or null. */
export const getMakeUpRefusal = (slot) => {
    const { student, classSession, date, today, cancellations } = slot;
    if (
        date <= today ||
        !isHeldOnDate(classSession, date, cancellations) ||
        isOnLeave(student, date)
    ) {
        return 'makeUpDateUnavailable';
    }
    const seatedStudentIds = listSeatedStudentIds(slot);
    if (seatedStudentIds.includes(student.id)) {
        return 'alreadyInClass';
    }
    return seatedStudentIds.length >= classSession.capacity ? 'classFull' : null;
};
