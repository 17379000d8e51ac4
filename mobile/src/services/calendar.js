import { MINUTE_MS } from '@madang/domain/dates';
import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

const TIME_ZONE = 'Asia/Seoul';

/** The local account that owns the app's calendars on Android. */
const ACCOUNT_NAME = 'Madang';

/** Android reuses the id of a deleted calendar, so an id alone does not prove ownership. */
const isRemovable = ({ source, allowsModifications }) =>
    Platform.OS === 'android' ? source === ACCOUNT_NAME : allowsModifications;

/** A reinstall loses `previousCalendarId`, and leaves only `title` to match. */
const removePreviousCalendars = async (previousCalendarId, title) => {
    const previousCalendars = (await CalendarEvents.findCalendars())
        .filter(isRemovable)
        .filter((existing) => existing.id === previousCalendarId || existing.title === title);
    await Promise.all(previousCalendars.map(({ id }) => CalendarEvents.removeCalendar(id)));
};

const createCalendar = (title, color) =>
    CalendarEvents.saveCalendar({
        title,
        color,
        entityType: 'event',
        name: title,
        accessLevel: 'owner',
        ownerAccount: ACCOUNT_NAME,
        source: { name: ACCOUNT_NAME, isLocalAccount: true },
    });

/** On Android a recurring event must have a `duration` and no `endDate`. */
const buildWeeklyRecurrence = ({ startInstant, endInstant }) => {
    if (Platform.OS === 'ios') {
        return { endDate: endInstant, recurrenceRule: { frequency: 'weekly' } };
    }
    const minuteCount = (Date.parse(endInstant) - Date.parse(startInstant)) / MINUTE_MS;
    return {
        endTimeZone: TIME_ZONE,
        recurrenceRule: { frequency: 'weekly', duration: `PT${minuteCount}M` },
    };
};

export const calendar = {
    /** The library rejects when Android cancels the prompt. */
    requestPermission: () =>
        CalendarEvents.requestPermissions().then(
            (status) => status === 'authorized',
            () => false,
        ),

    /** Replaces the previous export with one weekly event for each of `events`. Returns the new id. */
    replaceCalendar: async ({ previousCalendarId, title, color, events }) => {
        await removePreviousCalendars(previousCalendarId, title);
        const calendarId = await createCalendar(title, color);
        for (const event of events) {
            await CalendarEvents.saveEvent(event.title, {
                calendarId,
                location: event.location,
                startDate: event.startInstant,
                timeZone: TIME_ZONE,
                ...buildWeeklyRecurrence(event),
            });
        }
        return calendarId;
    },
};
