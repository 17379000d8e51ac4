import { addDays, MINUTE_MS, toInstant } from '@madang/domain/dates';
import { buildShuttleRoute } from '@madang/domain/test/builders';
import { createManualClock } from '@madang/domain/test/clock';
import map from 'lodash/map';

import { createTestAcademy, TODAY } from '../support/academy';
import { launchApp, openScreen } from '../support/phone';

const RUN_TITLE = 'Route 1 · To academy';

const openRun = async (rideFields) => {
    const academy = await createTestAcademy();
    await academy.addRun(await academy.addStudent(), rideFields);
    const phone = await openScreen(academy.instructor, 'Shuttle', RUN_TITLE);
    await phone.expectText('Doyun Kim');
    return { academy, phone };
};

test('saves a route’s stops in the order that they were moved to', async () => {
    const academy = await createTestAcademy();
    const phone = await openScreen(academy.operator, 'Shuttle', 'Add route', 'Add stop');
    await phone.fillFields({ 'Route name': 'Route 2', 'Stop 1': 'Park', 'Stop 2': 'School' });

    await phone.pressControls('Move Stop 2 up', 'Save');

    await phone.expectText('School → Park');
});

test('assigns students to a stop of a new route', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['Ara', 'Bom']);
    const phone = await openScreen(academy.operator, 'Shuttle', 'Add route');
    await phone.fillFields({ 'Route name': 'Route 2', 'Stop 1': 'Park' });

    await phone.pressControls('Students at Stop 1', 'Ara', 'Bom', 'Done', 'Save', 'Route 2');

    await phone.expectText('Ara, Bom');
});

test('opens the attendant’s running run from Staff home', async () => {
    const academy = await createTestAcademy();
    await academy.addRun(await academy.addStudent());

    const phone = await openScreen(academy.instructor, 'Home', /^Continue your run/);

    await phone.expectLabel('Doyun Kim: On board');
});

test('names the students of a stop that is being removed', async () => {
    const academy = await createTestAcademy();
    const route = await academy.addDocument('shuttleRoutes', buildShuttleRoute());
    await academy.addStudent({ shuttleStopId: route.stops[0].id });

    const phone = await openScreen(academy.operator, 'Shuttle', 'Route 1', 'Remove Stop 1');

    await phone.expectText('First move these students to another stop: Doyun Kim');
});

test('starts a run with the students who have a class today', async () => {
    const academy = await createTestAcademy();
    const { stops } = await academy.addDocument('shuttleRoutes', buildShuttleRoute());
    const classSession = await academy.addClassSession();
    await academy.addStudent({
        name: 'Ara',
        shuttleStopId: stops[0].id,
        classIds: [classSession.id],
    });
    await academy.addStudent({ name: 'Bom', shuttleStopId: stops[0].id });
    const phone = await openScreen(academy.instructor, 'Shuttle', 'Start run');

    await phone.fillFields({ Driver: 'Jungsu Park' });
    await phone.pressControls(/seat belts/, 'Start run');

    await phone.expectLabel('Ara: On board');
    await phone.expectNoText('Bom');
});

test('a double tap boards a child without dropping them off', async () => {
    const academy = await createTestAcademy();
    await academy.addRun(await academy.addStudent());
    const phone = await launchApp({
        user: academy.instructor,
        deviceClock: createManualClock(toInstant(Date.now())),
    });
    await phone.openTab('Shuttle');

    await phone.pressControls(RUN_TITLE, 'Doyun Kim: On board', 'Doyun Kim: Dropped off');

    await phone.expectLabel('On board 1');
});

test('an undo returns the rider to the previous state', async () => {
    const { academy, phone } = await openRun({ state: 'onBoard', at: toInstant(Date.now()) });

    await phone.pressControls('Doyun Kim: Undo');

    await academy.expectDocuments('rideEvents', [{ state: 'waiting', boardedAt: null }]);
});

test('offers no undo after two minutes', async () => {
    const { phone } = await openRun({
        state: 'onBoard',
        at: toInstant(Date.now() - 3 * MINUTE_MS),
    });

    expect(phone.queryByLabelText('Doyun Kim: Undo')).toBeNull();
});

test('boards an absent child who is added again offline, and keeps the old event', async () => {
    const { academy, phone } = await openRun({ state: 'absent' });
    await phone.disconnect();

    await phone.pressControls('Add rider', 'Doyun Kim', 'Doyun Kim: On board');
    phone.reconnect();

    const parentPhone = await launchApp({ user: academy.parent });
    await parentPhone.expectText('Doyun is on the shuttle');
    expect(map(await academy.listDocuments('rideEvents'), 'state').sort()).toEqual([
        'absent',
        'onBoard',
    ]);
});

test('a refused rider blocks the end of the run until resolved', async () => {
    const { academy, phone } = await openRun({ state: 'droppedOff' });
    await academy.addRun(await academy.addStudent({ name: 'Sua Kim' }));
    await phone.pressControls('Add rider', 'Sua Kim');
    await phone.expectText('Sua Kim could not be added');

    await phone.pressControls('End run', 'Back to riders', 'Not in the vehicle', 'End run');

    await phone.expectText('Check the vehicle');
});

test('does not end a run while its marks are unsent', async () => {
    const { phone } = await openRun({ state: 'onBoard' });
    await phone.disconnect();

    await phone.pressControls('Doyun Kim: Dropped off', 'End run');

    await phone.expectText('1 change is waiting to be sent.');
});

test('ends a run after the vehicle check, and shows its log', async () => {
    const { phone } = await openRun({ state: 'droppedOff' });

    await phone.pressControls('End run', /the vehicle is empty/, 'End run');

    await phone.expectText('Empty vehicle');
});

test('lets another staff member take over a run and mark its riders', async () => {
    const academy = await createTestAcademy();
    await academy.addRun(await academy.addStudent());

    await openScreen(
        academy.operator,
        'Shuttle',
        RUN_TITLE,
        'Take over this run',
        'Take over this run',
        'Doyun Kim: On board',
    );

    await academy.expectDocuments('rideEvents', [
        { state: 'onBoard', by: academy.operator.authUserId },
    ]);
});

test('flags a run from an earlier day on Staff home, and opens its riders', async () => {
    const academy = await createTestAcademy();
    await academy.addRun(await academy.addStudent(), {}, { date: addDays(TODAY, -1) });

    const phone = await openScreen(academy.operator, 'Home', /was never ended/);

    await phone.expectText('Doyun Kim');
});

test('tells a parent that no ride is planned on a day without a class', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent({ shuttleStopId: 'park' });

    const phone = await openScreen(academy.parent, 'Shuttle');

    await phone.expectText('No ride planned today');
});
