import { toCalendarEvent } from '@madang/domain/classes/calendarEvent';
import { canManageClass } from '@madang/domain/classes/permissions';
import { joinDetails } from '@madang/domain/formatters';
import { getGivenName } from '@madang/domain/names';
import { LIGHT_PALETTE } from '@madang/domain/palettes';
import { listStudentClasses } from '@madang/domain/students/enrollments';
import { useCallback } from 'react';

import { queryClassSessions } from '../api/classes';
import { useMembership } from './useMembership';
import { useRuntime } from './useRuntime';
import { useDerivedData, useSubscription } from './useSubscription';
import { useToday } from './useTime';

/** A parent exports their children's classes, an instructor their own, an operator all. */
const listExportedClasses = ({ member, ownChildren, view }, classSessions, today) => {
    if (view === 'staff') {
        return classSessions.filter((classSession) => canManageClass(member, classSession));
    }
    return ownChildren.flatMap((child) =>
        listStudentClasses(child, classSessions, today).map((classSession) => ({
            ...classSession,
            title: joinDetails(getGivenName(child.name), classSession.title),
        })),
    );
};

/** Returns the `subscription` to the weekly `events`, and `exportEvents`, which replaces the last export. */
export const useCalendarExport = () => {
    const { calendar, preferencesStore } = useRuntime();
    const membership = useMembership();
    const today = useToday();
    const { academyId, academy } = membership;

    const deriveEvents = useCallback(
        ({ classSessions }) => ({
            events: listExportedClasses(membership, classSessions, today).map((classSession) =>
                toCalendarEvent(classSession, membership.academy, today),
            ),
        }),
        [membership, today],
    );
    const subscription = useDerivedData(
        useSubscription({ classSessions: queryClassSessions(academyId) }),
        deriveEvents,
    );

    const exportEvents = async (events) => {
        const { calendarIds } = preferencesStore.getState();
        const calendarId = await calendar.replaceCalendar({
            previousCalendarId: calendarIds[academyId],
            title: joinDetails('Madang', academy.name),
            color: LIGHT_PALETTE.primary,
            events,
        });
        preferencesStore.setState({ calendarIds: { ...calendarIds, [academyId]: calendarId } });
    };
    return { subscription, exportEvents };
};
