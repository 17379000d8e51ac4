import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { MESSAGES } from '../../src/i18n/messages.js';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);

/** Returns `[key, text]` for each message. A plural counts once, because Korean has one form. */
const listMessages = (tree, prefix = '') =>
    Object.entries(tree)
        .filter(([key]) => !key.endsWith('_one'))
        .flatMap(([key, value]) =>
            typeof value === 'string'
                ? [[prefix + key.replace(/_other$/, ''), value]]
                : listMessages(value, `${prefix}${key}.`),
        );

const getVariablesByKey = (language) =>
    new Map(
        listMessages(MESSAGES[language]).map(([key, text]) => [
            key,
            new Set(text.match(/(?<={{)\w+/g)),
        ]),
    );

test('has the same keys and variables in Korean and English', () => {
    assert.deepEqual(getVariablesByKey('ko'), getVariablesByKey('en'));
});

test('has a message for each literal key in the source', () => {
    const variablesByKey = getVariablesByKey('en');
    const usedKeys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
        .filter((path) => /\.jsx?$/.test(path))
        .map((path) => readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8'))
        .join('\n')
        .match(/(?<=\bt\(')[\w.]+/g);

    assert.deepEqual(
        usedKeys.filter((key) => !variablesByKey.has(key)),
        [],
    );
});
