import { addDays, DAY_MS, getWeekday, toInstant } from '@madang/domain/dates';
import { createManualClock } from '@madang/domain/test/clock';
import { act, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { createTestAcademy, TODAY } from '../support/academy';
import { createFakeDevice } from '../support/fakeServices';
import { fillApplicationForm, waitForCache } from '../support/flows';
import { launchApp, openScreen } from '../support/phone';

test('shows the new day’s roster on a return from the background past midnight', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['Ara'], { weekday: getWeekday(addDays(TODAY, 1)) });
    const deviceClock = createManualClock(toInstant(Date.now()));
    const phone = await launchApp({ user: academy.instructor, deviceClock });
    await waitForCache(phone, ['attendance', 'cancellations', 'absenceReports', 'rideEvents']);
    await waitFor(() =>
        expect(JSON.parse(phone.storage.values.get('preferences')).state.clockOffsetMs).not.toBe(0),
    );
    await phone.disconnect();

    deviceClock.advanceTime(DAY_MS);
    const [, notifyAppState] = AppState.addEventListener.mock.lastCall;
    notifyAppState('active');

    await phone.expectLabel('Expected 1');
});

test.each([
    [1, 1],
    [1.5, 0],
])('at fontScale=%d a student’s row has %d avatars', async (fontScale, expectedCount) => {
    const academy = await createTestAcademy();
    await academy.addStudent({ name: 'Doyun Kim' });
    const phone = await launchApp({
        user: academy.instructor,
        device: createFakeDevice({ fontScale }),
    });

    await phone.openTab('Students');

    await phone.expectText('Doyun Kim');
    expect(phone.queryAllByText('DK', { includeHiddenElements: true })).toHaveLength(expectedCount);
});

test('returns to Staff home after a render error', async () => {
    const { operator } = await createTestAcademy();
    const TimePicker = () => {
        throw new Error('TimePicker failed to render');
    };
    const phone = await launchApp({ user: operator, TimePicker });
    await phone.openTab('Schedule');
    await phone.pressControls('Add class');
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});

    await phone.pressControls(/^Start, /, 'Try again');

    await phone.expectText('Get started');
});

if (Platform.OS === 'android') {
    const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('the back button closes a sheet before it leaves the screen', async () => {
        const { operator } = await createTestAcademy();
        const phone = await openScreen(operator, 'Manage', 'Academy', 'Add bank account');
        await phone.expectText('Account holder');

        await pressBackButton();

        await phone.expectNoText('Account holder');
        await phone.expectText('Deletion requests');
    });

    test('the back button returns to the previous step of the admission form', async () => {
        const phone = await launchApp();
        await fillApplicationForm(phone, (await createTestAcademy()).joinCode);

        await pressBackButton();

        expect(await phone.findByLabelText('Guardian’s name')).toHaveDisplayValue('Hyejin Moon');
    });
}
