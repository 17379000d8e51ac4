import {
    addDays,
    addMinutes,
    addMonths,
    combineDateAndTime,
    getAge,
    getNextDateOnWeekday,
    listWeekDates,
    toKoreaDate,
    toKoreaTime,
    toTimeOfDay,
} from '../src/dates.js';
import { testFunction } from './support/tables.js';

testFunction(toKoreaDate, [
    ['2027-03-09T14:59:59.999Z', '2027-03-09'],
    ['2027-03-09T15:00:00.000Z', '2027-03-10'],
]);

testFunction(toKoreaTime, [['2027-03-09T15:05:00.000Z', '00:05']]);

testFunction(combineDateAndTime, [['2027-03-10', '00:05', '2027-03-09T15:05:00.000Z']]);

testFunction(toTimeOfDay, [[545, '09:05']]);

testFunction(addDays, [['2028-02-28', 1, '2028-02-29']]);

testFunction(addMonths, [['2027-01', -1, '2026-12']]);

testFunction(getNextDateOnWeekday, [
    ['2027-03-09', 2, '2027-03-09'],
    ['2027-03-09', 0, '2027-03-14'],
]);

testFunction(listWeekDates, [
    ['2027-03-07', [1, 2, 3, 4, 5, 6, 7].map((day) => `2027-03-0${day}`)],
]);

testFunction(getAge, [
    ['2019-03-10', '2027-03-09', 7],
    ['2019-03-09', '2027-03-09', 8],
]);

testFunction(addMinutes, [
    ['15:30', 90, '17:00'],
    ['23:30', 60, '23:59'],
]);
