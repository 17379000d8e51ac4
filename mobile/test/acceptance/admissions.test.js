import { buildApplication } from '@madang/domain/test/builders';
import times from 'lodash/times';

import { createTestAcademy, readDocument } from '../support/academy';
import { fillApplicationForm } from '../support/flows';
import { launchApp, openScreen } from '../support/phone';

test('check 1: a submitted application shows its reference, and appears in the open list of the operator', async () => {
    const academy = await createTestAcademy();
    const operatorPhone = await openScreen(academy.operator, 'Manage', 'Applications');
    await operatorPhone.expectText('No pending applications');
    const applicantPhone = await launchApp();
    await fillApplicationForm(applicantPhone, academy.joinCode);

    await applicantPhone.pressControls('Submit application');

    await applicantPhone.expectText(/^A-\w{6}$/);
    await operatorPhone.expectText('Arin Song');
});

test('check 2: a shuttle request with no address shows an inline error and saves nothing', async () => {
    const academy = await createTestAcademy();
    const phone = await launchApp();
    await fillApplicationForm(phone, academy.joinCode);
    await phone.pressControls('We need the shuttle');

    await phone.pressControls('Submit application');

    await phone.expectText('Enter where the shuttle should pick your child up.');
    expect(await academy.listDocuments('applications')).toEqual([]);
});

test('check 3: approval into a full class shows "Class full" and leaves the application unchanged', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(
        times(10, (index) => `Student ${index}`),
        { capacity: 10 },
    );
    const application = await academy.addDocument('applications', buildApplication());
    const phone = await openScreen(academy.operator, 'Manage', 'Applications', 'Arin Song');

    await phone.pressControls(
        'Approve and choose class',
        /^Classes, /,
        'Piano A',
        'Done',
        /I have spoken/,
        'Approve',
    );

    await phone.expectText('Class full');
    expect(await readDocument('applications', application.id)).toEqual(application);
});
