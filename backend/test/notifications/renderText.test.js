import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGES } from '@madang/domain/languages';
import { CATEGORIES_BY_TYPE } from '@madang/domain/notifications/categories';
import mapValues from 'lodash/mapValues.js';

import en from '../../src/notifications/messages/en.json' with { type: 'json' };
import ko from '../../src/notifications/messages/ko.json' with { type: 'json' };
import { renderText } from '../../src/notifications/renderText.js';

test('has a message for each notification type', () => {
    assert.deepEqual(Object.keys(en).sort(), Object.keys(CATEGORIES_BY_TYPE).sort());
});

test('has the same messages and variants in both languages', () => {
    assert.deepEqual(mapValues(ko, Object.keys), mapValues(en, Object.keys));
});

test('interpolates the same values in both languages', () => {
    const findValueNames = (message) => new Set(JSON.stringify(message).match(/\{\{\w+/g));

    assert.deepEqual(mapValues(ko, findValueNames), mapValues(en, findValueNames));
});

for (const language of LANGUAGES) {
    test(`renders typed text literally in the language ${language}`, () => {
        const values = { title: '<b>$& {{body}}</b>', body: '$t(tuitionReminder.title) {{x}}' };

        assert.deepEqual(renderText('announcement', values, language), values);
    });
}
