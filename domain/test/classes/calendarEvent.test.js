import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toCalendarEvent } from '../../src/classes/calendarEvent.js';
import { buildAcademy, buildClassSession, TUESDAY } from '../support/builders.js';

test('starts a morning class at its Korean time, which is the previous day in UTC', () => {
    const classSession = buildClassSession({ weekday: 4, start: '08:00', end: '09:30' });

    assert.deepEqual(toCalendarEvent(classSession, buildAcademy(), TUESDAY), {
        title: 'Piano A',
        location: 'Hanbit Academy · Room 1',
        startInstant: '2027-03-10T23:00:00.000Z',
        endInstant: '2027-03-11T00:30:00.000Z',
    });
});
