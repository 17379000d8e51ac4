import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

import { calendar } from '../../src/services/calendar';

jest.mock('react-native-calendar-events');

const TITLE = 'Madang · Hanbit';
const EVENT = {
    title: 'Piano B',
    location: 'Room 2',
    startInstant: '2027-03-09T06:00:00.000Z',
    endInstant: '2027-03-09T07:30:00.000Z',
};
const EXPORTED_CALENDAR = {
    id: '7',
    title: TITLE,
    source: Platform.OS === 'android' ? 'Madang' : 'iCloud',
    allowsModifications: true,
};

beforeEach(() => {
    jest.clearAllMocks();
    CalendarEvents.saveCalendar.mockResolvedValue('8');
});

const replaceCalendar = (existingCalendars, previousCalendarId = null) => {
    CalendarEvents.findCalendars.mockResolvedValue(existingCalendars);
    return calendar.replaceCalendar({
        previousCalendarId,
        title: TITLE,
        color: '#5A31E1',
        events: [EVENT],
    });
};

describe('requestPermission', () => {
    test.each([
        ['authorized', true],
        ['denied', false],
    ])('maps %s to %s', async (status, expected) => {
        CalendarEvents.requestPermissions.mockResolvedValue(status);

        expect(await calendar.requestPermission()).toBe(expected);
    });

    test('resolves false when the prompt is cancelled', async () => {
        CalendarEvents.requestPermissions.mockRejectedValue(new Error('Request was cancelled'));

        expect(await calendar.requestPermission()).toBe(false);
    });
});

describe('replaceCalendar', () => {
    test('resolves the id of the new calendar', async () => {
        expect(await replaceCalendar([])).toBe('8');
    });

    test('creates the calendar in the account that a later export matches', async () => {
        await replaceCalendar([]);

        expect(CalendarEvents.saveCalendar.mock.lastCall[0]).toMatchObject({
            title: TITLE,
            source: { name: 'Madang', isLocalAccount: true },
        });
    });

    test('saves a weekly event in Asia/Seoul, in the format of the platform', async () => {
        const expectedRecurrence = {
            ios: { endDate: EVENT.endInstant, recurrenceRule: { frequency: 'weekly' } },
            android: {
                endTimeZone: 'Asia/Seoul',
                recurrenceRule: { frequency: 'weekly', duration: 'PT90M' },
            },
        }[Platform.OS];

        await replaceCalendar([]);

        expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Piano B', {
            calendarId: '8',
            location: 'Room 2',
            startDate: EVENT.startInstant,
            timeZone: 'Asia/Seoul',
            ...expectedRecurrence,
        });
    });

    test('removes the previous calendar by id after the title changed', async () => {
        await replaceCalendar([{ ...EXPORTED_CALENDAR, title: 'Madang · Old name' }], '7');

        expect(CalendarEvents.removeCalendar.mock.calls).toEqual([['7']]);
    });

    test('removes the previous calendar by title after a reinstall', async () => {
        await replaceCalendar([EXPORTED_CALENDAR]);

        expect(CalendarEvents.removeCalendar.mock.calls).toEqual([['7']]);
    });

    test('keeps the calendar of another academy', async () => {
        await replaceCalendar([{ ...EXPORTED_CALENDAR, title: 'Madang · Pado' }], '3');

        expect(CalendarEvents.removeCalendar).not.toHaveBeenCalled();
    });

    test('keeps a matching calendar that the app cannot have created', async () => {
        const foreignFields = {
            android: { source: 'parent@example.com' },
            ios: { allowsModifications: false },
        }[Platform.OS];

        await replaceCalendar([{ ...EXPORTED_CALENDAR, ...foreignFields }], '7');

        expect(CalendarEvents.removeCalendar).not.toHaveBeenCalled();
    });
});
