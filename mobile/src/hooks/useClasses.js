import { sortByWeeklyOrder } from '@madang/domain/classes/timetable';
import { countEnrolledStudents } from '@madang/domain/students/enrollments';
import { useCallback } from 'react';

import { queryClassSessions } from '../api/classes';
import { queryActiveStudents } from '../api/students';
import { useMembership } from './useMembership';
import { useDerivedData, useSubscription } from './useSubscription';
import { useToday } from './useTime';

/**
 * Subscribes staff to the active `students`, to `classSessions` in weekly order with their
 * `enrolledCount`, and to `otherQueries`.
 */
export const useClasses = (otherQueries) => {
    const { academyId } = useMembership();
    const today = useToday();
    const subscription = useSubscription({
        classSessions: queryClassSessions(academyId),
        students: queryActiveStudents(academyId),
        ...otherQueries,
    });

    const addEnrolledCounts = useCallback(
        ({ classSessions, students }) => {
            const counts = countEnrolledStudents(students, today);
            return {
                classSessions: sortByWeeklyOrder(classSessions).map((classSession) => ({
                    ...classSession,
                    enrolledCount: counts[classSession.id] ?? 0,
                })),
            };
        },
        [today],
    );
    return useDerivedData(subscription, addEnrolledCounts);
};
