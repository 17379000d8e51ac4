import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRosterRowSchema } from '@madang/domain/roster/schemas';
import { TUESDAY } from '@madang/domain/test/builders';
import { z } from 'zod';

import * as definitions from '../../src/definitions.js';

/** An anchored pattern bounds the length unless it repeats with `*`, `+` or `{n,}`. */
const isBoundedPattern = (pattern = '') => {
    const operators = pattern.replace(/\\.|\[.*?\]/g, '');
    return /^\^.*\$$/.test(operators) && !/[*+]|,\}/.test(operators);
};

const hasMaximum = (node) => {
    if (node.type === 'array') {
        return 'maxItems' in node;
    }
    if (node.type === 'string') {
        return (
            ['maxLength', 'enum', 'const'].some((key) => key in node) ||
            isBoundedPattern(node.pattern)
        );
    }
    return true;
};

const findUnboundedPaths = (node, path) => {
    if (typeof node !== 'object' || node === null) {
        return [];
    }
    const childPaths = Object.entries(node).flatMap(([key, child]) =>
        findUnboundedPaths(child, `${path}.${key}`),
    );
    return hasMaximum(node) ? childPaths : [path, ...childPaths];
};

const listUnboundedInputs = (name, schema) =>
    findUnboundedPaths(z.toJSONSchema(schema, { io: 'input' }), name);

test('detects a string and an array without a maximum', () => {
    const schema = z.array(z.string().regex(/^\d+$/));

    assert.deepEqual(listUnboundedInputs('input', schema), ['input', 'input.items']);
});

test('has a maximum for each string and array in the input of each callable', () => {
    const unboundedInputs = Object.entries(definitions)
        .filter(([, { schema }]) => schema)
        .flatMap(([name, { schema }]) => listUnboundedInputs(name, schema));

    assert.deepEqual(unboundedInputs, []);
});

test('has a maximum for each string in a roster row, which importStudents parses itself', () => {
    assert.deepEqual(listUnboundedInputs('row', createRosterRowSchema(TUESDAY)), []);
});
