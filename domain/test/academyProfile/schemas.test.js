import assert from 'node:assert/strict';
import { test } from 'node:test';

import { academyProfileSchema } from '../../src/academyProfile/schemas.js';

test('trims the profile and merges repeated programs', () => {
    const profile = academyProfileSchema.parse({ name: ' Hanbit ', programs: ['Art', 'Art '] });

    assert.deepEqual(profile, { name: 'Hanbit', programs: ['Art'] });
});

test('requires a program', () => {
    const { error } = academyProfileSchema.safeParse({ name: 'Hanbit', programs: [] });

    assert.equal(error.issues[0].message, 'programRequired');
});
