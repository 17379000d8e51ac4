import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validateClientConfig } from '../src/config.js';
import { toFailure } from '../src/failures.js';
import { testFunction } from './support/tables.js';

test('names each missing key of the client configuration', () => {
    const firebase = { apiKey: '', authDomain: 'domain', projectId: 'project', appId: 'app' };

    assert.throws(() => validateClientConfig({ firebase }), /: firebase\.apiKey, webServiceUrl$/);
});

const refusal = { errorCode: 'classFull', title: 'Piano A' };

testFunction(toFailure, [
    [{ code: 'functions/failed-precondition', details: refusal }, refusal],
    [{ code: 'auth/invalid-credential' }, { errorCode: 'wrongCredentials' }],
    [{ code: 'functions/internal' }, { errorCode: 'offline' }],
    [{ code: 'unknown' }, { errorCode: 'unexpected' }],
]);
