import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listUpcomingHolidays } from '../../src/classes/holidays.js';

test('joins the days of Seollal into one range', () => {
    const [firstHoliday] = listUpcomingHolidays('2027-01-09', 'ko');

    assert.deepEqual(firstHoliday, {
        startDate: '2027-02-06',
        endDate: '2027-02-09',
        name: '설날',
    });
});

test('returns no holidays for a year that the library lacks', () => {
    assert.deepEqual(listUpcomingHolidays('2099-01-01', 'ko'), []);
});

test('has an English name for each holiday from 2027 on', () => {
    const untranslated = listUpcomingHolidays('2027-01-01', 'en').filter(({ name }) =>
        /[가-힣]/.test(name),
    );

    assert.deepEqual(untranslated, []);
});
