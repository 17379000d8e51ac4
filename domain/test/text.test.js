import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
    createFormatters,
    formatInviteCode,
    formatPhone,
    formatTypedAmount,
} from '../src/formatters.js';
import { resolveLanguage } from '../src/languages.js';
import { abbreviateName, getFamiliarName, getGivenName } from '../src/names.js';
import { createTranslator } from '../src/translation.js';
import { testFunction } from './support/tables.js';

testFunction(getGivenName, [
    ['김도윤', '도윤'],
    ['남궁민수', '민수'],
    ['김하늘빛', '하늘빛'],
    ['이솔', '이솔'],
    ['Doyun Kim', 'Doyun'],
]);

testFunction(getFamiliarName, [
    ['김도윤', '도윤이'],
    ['박수아', '수아'],
]);

testFunction(abbreviateName, [
    ['김도윤', '도윤'],
    ['doyun kim', 'DK'],
]);

testFunction(resolveLanguage, [
    ['ko-KR', 'ko'],
    ['kok-IN', 'en'],
]);

testFunction(formatPhone, [['01000000142', '010-0000-0142']]);

testFunction(formatTypedAmount, [
    ['1500000', '1,500,000'],
    ['150,00', '15,000'],
    ['1500.5', '1500.5'],
]);

testFunction(formatInviteCode, [['ABCD2345EFGH', 'ABCD-2345-EFGH']]);

for (const [name, value, expectedEnglish, expectedKorean] of [
    ['formatKrw', 150_000, '₩150,000', '150,000원'],
    ['formatDateWithWeekday', '2027-03-09', 'Tuesday, March 9', '3월 9일 화요일'],
    ['formatDateTime', '2027-03-09T15:05:00.000Z', 'Mar 10 00:05', '3월 10일 00:05'],
    ['formatDateRange', { startDate: '2027-03-09', endDate: '2027-03-09' }, 'Mar 9', '3월 9일'],
    ['formatMonth', '2027-03', 'March 2027', '2027년 3월'],
    ['formatShortWeekday', 0, 'Sun', '일'],
]) {
    test(`${name} formats in both languages`, () => {
        assert.equal(createFormatters('en')[name](value), expectedEnglish);
        assert.equal(createFormatters('ko')[name](value), expectedKorean);
    });
}

test('applies formatters in a message', () => {
    const messages = { ko: { due: '{{name, getFamiliarName}} {{amountKrw, formatKrw}}' } };
    const i18n = createTranslator({ language: 'ko', messages });

    assert.equal(i18n.t('due', { name: '김도윤', amountKrw: 1000 }), '도윤이 1,000원');
});
