import { addDays, DAY_MS, getWeekday, toInstant } from '@madang/domain/dates';
import { createManualClock } from '@madang/domain/test/clock';
import { act, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { createTestAcademy, TODAY } from '../support/academy';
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
