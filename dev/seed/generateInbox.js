import { renderText } from '@madang/backend/notifications/renderText';
import { toKoreaTime } from '@madang/domain/dates';
import { buildNotification } from '@madang/domain/test/builders';

/** Returns the arrival notifications that `parentId` has received and read. */
export const generateInbox = ({ academyId, parentId, students }, attendanceRows) => {
    const childIds = students
        .filter(({ guardianIds }) => guardianIds.includes(parentId))
        .map(({ id }) => id);
    return attendanceRows
        .filter(({ studentId, state }) => childIds.includes(studentId) && state === 'present')
        .map(({ id, studentId, studentName, classTitle, markedAt }) =>
            buildNotification({
                ...renderText(
                    'attendancePresent',
                    { name: studentName, classTitle, time: toKoreaTime(markedAt) },
                    'ko',
                ),
                id: `attendance_${id}`,
                academyId,
                recipientId: parentId,
                type: 'attendancePresent',
                target: { type: 'childAttendance', id: studentId },
                subjectIds: [studentId],
                createdAt: markedAt,
                readAt: markedAt,
            }),
        );
};
