import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import without from 'lodash/without';

import en from '../src/i18n/en.json';
import ko from '../src/i18n/ko.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** The web service's callables and the provider's endpoint never answer the app. */
const NON_APP_SOURCE_PATTERN =
    /\/(academyProfile|roster|staff)\/|paymentCallbacks|academies\/schemas/;

const ERROR_CODE_PATTERNS = [
    /\b(?:errorCode|error)(?::| =) '(\w+)'/g,
    /(?:rejectMark|\.(?:min|max|regex|refine))\((?:[^'(\n]+, )?'([a-z]\w+)'\)/g,
];

const listKeys = (messages, prefix = '') =>
    Object.entries(messages).flatMap(([key, value]) =>
        typeof value === 'string'
            ? `${prefix}${key.replace(/_(one|other)$/, '')}`
            : listKeys(value, `${prefix}${key}.`),
    );

/** Returns the first group of each match of `patterns` in the JavaScript files under `directories`. */
const searchSources = (directories, patterns, excludedPathPattern = /^$/) =>
    directories
        .flatMap((directory) =>
            readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true }).map(
                (file) => `/${directory}/${file}`,
            ),
        )
        .filter((file) => file.endsWith('.js') && !excludedPathPattern.test(file))
        .map((file) => readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8'))
        .flatMap((source) =>
            patterns.flatMap((pattern) => [...source.matchAll(pattern)].map(([, match]) => match)),
        );

test('both locales have the same keys', () => {
    expect(new Set(listKeys(ko))).toEqual(new Set(listKeys(en)));
});

test('each literal key in the app has a message', () => {
    const usedKeys = searchSources(
        ['mobile/components', 'mobile/screens', 'mobile/src'],
        [/\bt\('([\w.]+)'/g],
    );

    expect(usedKeys).toContain('auth.signIn');
    expect(without(usedKeys, ...listKeys(en))).toEqual([]);
});

test('each errorCode of the server and the schemas has a message', () => {
    const errorCodes = searchSources(
        ['backend/src', 'domain/src'],
        ERROR_CODE_PATTERNS,
        NON_APP_SOURCE_PATTERN,
    );
    const testedErrorCodes = searchSources(
        ['backend/test'],
        [/assertRefusal\([^;]*?\),\s*'(\w+)'(?:,\s*\{[^;]*\})?,?\s*\);/g],
        NON_APP_SOURCE_PATTERN,
    );

    expect(errorCodes).toContain('classFull');
    expect(without([...errorCodes, ...testedErrorCodes], ...Object.keys(en.errors))).toEqual([]);
});
