import { toInstant } from '@madang/domain/dates';
import { buildInvoice, buildNotification } from '@madang/domain/test/builders';
import { waitFor } from '@testing-library/react-native';
import map from 'lodash/map';

import { createTestAcademy, readDocument } from '../support/academy';
import {
    createFakeDevice,
    createFakeNotifier,
    createFakePushGateway,
} from '../support/fakeServices';
import { launchApp, openScreen } from '../support/phone';

const addPushedNotification = (academy, user, fields) =>
    academy.addDocument(
        'notifications',
        buildNotification({
            recipientId: user.authUserId,
            pushedAt: toInstant(Date.now()),
            ...fields,
        }),
    );

test('raises no alert for notifications that arrived while the app was closed', async () => {
    const academy = await createTestAcademy();
    await addPushedNotification(academy, academy.parent, { title: 'Old' });
    const phone = await launchApp({ user: academy.parent });
    await phone.expectLabel('Notifications, 1 unread');

    await addPushedNotification(academy, academy.parent, { title: 'New' });

    await waitFor(() => expect(map(phone.notifier.displayed, 'title')).toEqual(['New']));
});

test('opens an inbox entry and marks it read when the permission is denied', async () => {
    const academy = await createTestAcademy();
    const invoice = await academy.addDocument(
        'invoices',
        buildInvoice({ student: await academy.addStudent() }),
    );
    await addPushedNotification(academy, academy.parent, {
        title: 'New invoice',
        target: { type: 'invoice', id: invoice.id },
    });
    const phone = await launchApp({
        user: academy.parent,
        notifier: createFakeNotifier({ isGranted: false }),
    });

    await phone.pressControls('Notifications, 1 unread', 'New invoice');

    await phone.expectText('₩150,000 to pay');
    await academy.expectDocuments('notifications', [{ readAt: expect.any(String) }]);
});

test('opens a tapped notification of another academy from a cold start', async () => {
    const [firstAcademy, secondAcademy] = await Promise.all([
        createTestAcademy(),
        createTestAcademy(),
    ]);
    const parent = await secondAcademy.addMember(
        { role: 'parent', createdAt: toInstant(Date.now()) },
        firstAcademy.parent,
    );
    await secondAcademy.addRun(
        await secondAcademy.addStudent({ name: 'Sua Kim', guardianIds: [parent.authUserId] }),
        { state: 'onBoard' },
    );
    const launchData = await addPushedNotification(secondAcademy, parent);
    const phone = await launchApp({ user: parent });
    await phone.expectText('No children linked yet');

    const restartedPhone = await phone.restart({ notifier: createFakeNotifier({ launchData }) });

    await restartedPhone.expectText('Sua Kim');
    await restartedPhone.expectText('Sua is on the shuttle');
});

test('marks all notifications read', async () => {
    const academy = await createTestAcademy();
    await addPushedNotification(academy, academy.parent);

    const phone = await openScreen(
        academy.parent,
        'Today',
        'Notifications, 1 unread',
        'Mark all as read',
        'Go back',
    );

    await phone.expectLabel('Notifications');
});

test('stores the gateway’s token on the member', async () => {
    const { parent } = await createTestAcademy();

    await launchApp({ user: parent, pushGateway: createFakePushGateway() });

    await waitFor(async () =>
        expect(await readDocument('members', parent.id)).toMatchObject({ pushToken: 'fake-token' }),
    );
});

test('displays a message that the gateway delivers', async () => {
    const phone = await launchApp({ pushGateway: createFakePushGateway() });

    phone.pushGateway.deliverMessage(buildNotification({ title: 'Delivered' }));

    await waitFor(() => expect(phone.notifier.displayed).toMatchObject([{ title: 'Delivered' }]));
});

test.each([
    ['fails', { error: new Error('registration failed') }],
    ['never finishes', { delay: new Promise(() => {}) }],
])('stores the phone’s language when push registration %s', async (_outcome, gatewayOptions) => {
    const { parent } = await createTestAcademy();

    await launchApp({
        user: parent,
        device: createFakeDevice({ languageTag: 'ko' }),
        pushGateway: createFakePushGateway(gatewayOptions),
    });

    await waitFor(async () =>
        expect(await readDocument('members', parent.id)).toMatchObject({ locale: 'ko' }),
    );
});
