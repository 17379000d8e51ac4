import { buildApplication, buildShuttleRoute } from '@madang/domain/test/builders';
import { waitFor } from '@testing-library/react-native';

import { createTestAcademy, deleteDocument } from '../support/academy';
import { createFakeDevice } from '../support/fakeServices';
import { fillApplicationForm } from '../support/flows';
import { launchApp, openScreen } from '../support/phone';

const openApplication = async (academy, fields) => {
    const application = await academy.addDocument('applications', buildApplication(fields));
    return {
        application,
        phone: await openScreen(academy.operator, 'Manage', 'Applications', 'Arin Song'),
    };
};

test('shows an inline error for an unknown academy code in a link', async () => {
    const phone = await launchApp({
        device: createFakeDevice({ launchUrl: 'madang://apply/zz0000' }),
    });

    await phone.expectText(/^No academy has this code/);
});

test('disables submitting while offline', async () => {
    const phone = await launchApp();
    await fillApplicationForm(phone, (await createTestAcademy()).joinCode);

    await phone.disconnect();

    await phone.expectText('You’re offline.');
    expect(phone.getByRole('button', { name: 'Submit application' })).toBeDisabled();
});

test('asks before leaving an edited form', async () => {
    const phone = await launchApp();
    await fillApplicationForm(phone, (await createTestAcademy()).joinCode);

    await phone.pressControls('Go back');

    await phone.expectText('Discard your changes?');
});

test('alerts an applicant without an account to a rejection, which opens its reason', async () => {
    const academy = await createTestAcademy();
    const applicantPhone = await launchApp();
    await fillApplicationForm(applicantPhone, academy.joinCode);
    await applicantPhone.pressControls('Submit application', 'Done');
    const operatorPhone = await openScreen(
        academy.operator,
        'Manage',
        'Applications',
        'Arin Song',
        'Reject',
    );

    await operatorPhone.fillFields({ Reason: 'No seat on Tuesdays' });
    await operatorPhone.pressControls(/I have spoken/, 'Reject');
    await waitFor(() => expect(applicantPhone.notifier.displayed).toHaveLength(1));
    applicantPhone.notifier.pressNotification(applicantPhone.notifier.displayed[0]);

    await applicantPhone.expectText('No seat on Tuesdays');
});

test('recomputes the suggestion after an edit', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession({ title: 'Art B', program: 'Art', weekday: 2, start: '15:00' });
    const { phone } = await openApplication(academy, { program: 'Piano' });
    await phone.expectText('No suggestion');

    await phone.pressControls('Edit application', 'Art', 'Save');

    await phone.expectText('Art B · Tue 15:00');
});

test('marks an application contacted', async () => {
    const academy = await createTestAcademy();
    const { phone } = await openApplication(academy);

    await phone.pressControls('Mark contacted');

    await academy.expectDocuments('applications', [{ status: 'contacted' }]);
});

test('assigns the stop that is chosen at approval', async () => {
    const academy = await createTestAcademy();
    const route = await academy.addDocument('shuttleRoutes', buildShuttleRoute());
    await academy.addClassSession({ weekday: 2 });
    const { phone } = await openApplication(academy, {
        status: 'contacted',
        needsShuttle: true,
        pickupAddress: 'Library',
    });
    await phone.expectText('Piano A · Tue 15:00');

    await phone.pressControls(
        'Approve and choose class',
        /^Pickup stop, /,
        'City Library',
        'Approve',
    );

    await academy.expectDocuments('students', [{ shuttleStopId: route.stops[1].id }]);
});

test('says so when the open application is deleted', async () => {
    const { application, phone } = await openApplication(await createTestAcademy());
    await phone.expectText(application.ref);

    await deleteDocument('applications', application.id);

    await phone.expectText('This is no longer available');
});
