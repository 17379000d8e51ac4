import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';

const formatValue = (value) => inspect(value, { breakLength: Infinity, compact: true, depth: 4 });

/** Defines a test for each of `rows`: the arguments of `subject`, then the expected result. */
export const testFunction = (subject, rows) => {
    for (const row of rows) {
        const args = row.slice(0, -1);
        const expected = row.at(-1);
        const call = `${subject.name}(${args.map(formatValue).join(', ')})`;

        test(`${call} returns ${formatValue(expected)}`, () => {
            assert.deepEqual(subject(...args), expected);
        });
    }
};

/** Defines a test for each of `rows`: changes to `validInput`, then `field: errorCode` or null. */
export const testSchema = (name, schema, validInput, rows) => {
    for (const [changes, expectedIssue] of rows) {
        test(`${name} with ${formatValue(changes)} reports ${expectedIssue ?? 'no issue'}`, () => {
            const issue = schema.safeParse({ ...validInput, ...changes }).error?.issues[0];

            assert.equal(issue ? `${issue.path.join('.')}: ${issue.message}` : null, expectedIssue);
        });
    }
};
