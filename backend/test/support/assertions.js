import assert from 'node:assert/strict';

import pick from 'lodash/pick.js';

/** Asserts that `actual` has each property of `expected`, with a deeply equal value. */
export const assertFields = (actual, expected) =>
    assert.deepEqual(pick(actual, Object.keys(expected)), expected);

/** Asserts that `call` rejects with `errorCode` and the other `expectedDetails`. */
export const assertRefusal = (call, errorCode, expectedDetails) =>
    assert.rejects(call, (error) => {
        assertFields(error.details, { errorCode, ...expectedDetails });
        return true;
    });

/** Returns the `errorCode` with which `call` rejects, or 'succeeded'. */
export const getOutcome = (call) =>
    call.then(
        () => 'succeeded',
        (error) => error.details.errorCode,
    );
