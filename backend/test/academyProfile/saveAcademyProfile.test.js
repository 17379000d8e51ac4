import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildApplication, buildApplicationForm } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal } from '../support/assertions.js';
import { readDocument } from '../support/backend.js';

const PROFILE = { name: 'Saebit Academy', programs: ['Keyboard', 'Art'] };

test('saves the name and programs, and keeps the join code', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession({ program: 'Art' });
    await academy.addDocument('applications', buildApplication({ status: 'rejected' }));

    await academy.callAsOperator('saveAcademyProfile', PROFILE);

    assertFields(await readDocument('academies', academy.id), {
        ...PROFILE,
        joinCode: academy.joinCode,
    });
});

test('refuses to drop a program that a class uses, and names the class', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession({ program: 'Piano', title: 'Piano A' });

    await assertRefusal(
        academy.callAsOperator('saveAcademyProfile', PROFILE),
        'programHasClasses',
        { program: 'Piano', names: 'Piano A' },
    );
});

test('refuses to drop a program that a pending application names', async () => {
    const academy = await createTestAcademy();
    await academy.addDocument('applications', buildApplication({ program: 'Piano' }));

    await assertRefusal(
        academy.callAsOperator('saveAcademyProfile', PROFILE),
        'programHasApplications',
    );
});

test('shows the new name on the status of an application', async () => {
    const academy = await createTestAcademy();
    const { statusToken } = await academy.callFunction(null, 'submitApplication', {
        id: 'application',
        joinCode: academy.joinCode,
        hasConsent: true,
        application: buildApplicationForm({ program: 'Art' }),
    });

    await academy.callAsOperator('saveAcademyProfile', PROFILE);

    const status = await readDocument('applicationStatuses', statusToken);
    assert.equal(status.academyName, PROFILE.name);
});
