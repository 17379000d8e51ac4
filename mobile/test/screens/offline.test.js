import { once } from 'node:events';
import { createServer } from 'node:http';

import { HOST, PORTS } from '@madang/dev/environment';
import { addDays, DAY_MS, getWeekday } from '@madang/domain/dates';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createTestAcademy, deleteDocument, TODAY } from '../support/academy';
import { completeSignOut, submitSignIn, waitForCache } from '../support/flows';
import { launchApp, openScreen } from '../support/phone';

const ROSTER_CACHE_NAMES = [
    'memberships',
    'academy',
    'activeStudents',
    'classSessions',
    'attendance',
    'cancellations',
    'absenceReports',
];

/** Returns an offline phone on which the instructor has marked Ara present. */
const queueOneMark = async () => {
    const academy = await createTestAcademy();
    const { student } = await academy.addClassWithStudents(['Ara']);
    const phone = await launchApp({ user: academy.instructor });
    await phone.expectLabel('Expected 1');
    await phone.disconnect();
    await phone.openTab('Attendance');
    await phone.pressControls('Ara, Expected');
    await phone.expectText(/1 change will be sent later/);
    return { academy, phone, student };
};

test('opens today’s roster with no signal when the app was last opened yesterday', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['Ara'], { weekday: getWeekday(addDays(TODAY, 1)) });
    const phone = await launchApp({ user: academy.instructor });
    await waitForCache(phone, ROSTER_CACHE_NAMES);

    const nextDayPhone = await phone.restart({
        isOnline: false,
        deviceClock: { now: () => Date.now() + DAY_MS },
    });
    await nextDayPhone.openTab('Attendance');

    await nextDayPhone.expectLabel('Ara, Expected');
});

test('marks a rider after a restart with no signal, and sends the mark on reconnection', async () => {
    const academy = await createTestAcademy();
    await academy.addRun(await academy.addStudent());
    const phone = await launchApp({ user: academy.instructor });
    await waitForCache(phone, [...ROSTER_CACHE_NAMES, 'routes', 'runningRuns', 'rideEvents']);
    const restartedPhone = await phone.restart({ isOnline: false });

    await restartedPhone.openTab('Shuttle');
    await restartedPhone.pressControls('Route 1 · To academy', 'Doyun Kim: On board');
    restartedPhone.reconnect();

    await academy.expectDocuments('rideEvents', [{ state: 'onBoard' }]);
});

test('keeps a refused mark visible with its reason until it is dismissed', async () => {
    const { phone, student } = await queueOneMark();
    await deleteDocument('students', student.id);

    phone.reconnect();
    await phone.pressControls('1 change was not saved.');
    await phone.expectText('The student isn’t in this class on that day.');
    await phone.pressControls('Dismiss');

    await phone.expectText('Everything has been sent.');
});

test('keeps a mark while a network that reports online answers nothing', async () => {
    const { academy, phone } = await queueOneMark();
    const silentServer = createServer().listen(0, HOST);
    await once(silentServer, 'listening');
    connectFunctionsEmulator(phone.firebase.functions, HOST, silentServer.address().port);

    phone.reconnect();
    await once(silentServer, 'request');
    await phone.expectText('1 change is waiting to be sent.');
    connectFunctionsEmulator(phone.firebase.functions, HOST, PORTS.functions);

    await academy.expectDocuments('attendance', [{ state: 'present' }]);
    silentServer.close().closeAllConnections();
});

test('stays live after a connection that drops and returns twice in a row', async () => {
    const { academy, phone, student } = await queueOneMark();

    [true, false, true].forEach((isOnline) => phone.network.setOnline(isOnline));
    await academy.addStudent({ name: 'Bom', classIds: student.classIds });

    await phone.expectText('Bom');
});

test('warns about unsent marks before signing out', async () => {
    const { phone } = await queueOneMark();

    await phone.pressControls('Profile and settings', 'Sign out');

    await phone.expectText(/^1 change hasn’t been sent/);
});

test('holds a user’s marks while another user is signed in, and sends them on their return', async () => {
    const { academy, phone } = await queueOneMark();
    await completeSignOut(phone);
    phone.reconnect();
    await submitSignIn(phone, academy.operator);
    await phone.expectLabel('Entered 0');
    await completeSignOut(phone);
    expect(await academy.listDocuments('attendance')).toEqual([]);

    await submitSignIn(phone, academy.instructor);

    await academy.expectDocuments('attendance', [
        { state: 'present', markedBy: academy.instructor.authUserId },
    ]);
});

test('shows a failure, not an empty list, for data that was never loaded', async () => {
    const academy = await createTestAcademy();
    const phone = await openScreen(academy.operator, 'Manage');
    await phone.disconnect();

    await phone.pressControls('Announcements');

    await phone.expectText('No connection');
});
