export const getAttendanceId = ({ classId, date, studentId }) => `${classId}_${date}_${studentId}`;

/**
 * Returns an unmarked attendance document. It copies the names and times, so that its history
 * stays readable after the class is moved or deleted and after the student withdraws.
 */
export const createAttendanceRow = ({ classSession, student, date, kind = 'regular' }) => ({
    id: getAttendanceId({ classId: classSession.id, date, studentId: student.id }),
    academyId: classSession.academyId,
    classId: classSession.id,
    date,
    studentId: student.id,
    kind,
    studentName: student.name,
    classTitle: classSession.title,
    start: classSession.start,
    end: classSession.end,
    state: 'expected',
    markedBy: null,
    markedAt: null,
    tappedAt: null,
    makeUpForId: null,
    notifyAt: null,
    notifiedState: null,
});
