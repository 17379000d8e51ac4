import { createTestAcademy, TODAY } from '../support/academy';
import { pickTime } from '../support/flows';
import { openScreen } from '../support/phone';

test('creates one class for each selected weekday', async () => {
    const academy = await createTestAcademy();
    const phone = await openScreen(
        academy.instructor,
        'Schedule',
        'Add a class on Monday at 15:00',
    );
    await phone.fillFields({ 'Class name': 'Piano B' });

    await phone.pressControls('Wednesday', 'Save');

    await phone.expectLabel('Piano B, Monday, 15:00–16:00');
    await phone.expectLabel('Piano B, Wednesday, 15:00–16:00');
});

test('moves a class’s end along with its start', async () => {
    const { instructor } = await createTestAcademy();
    const phone = await openScreen(instructor, 'Schedule', 'Add a class on Monday at 15:00');

    await pickTime(phone, 'Start', '17:30');

    await phone.expectLabel('End, 18:30');
});

test('keeps a picked end when the start changes', async () => {
    const { instructor } = await createTestAcademy();
    const phone = await openScreen(instructor, 'Schedule', 'Add a class on Monday at 15:00');
    await pickTime(phone, 'End', '19:00');

    await pickTime(phone, 'Start', '17:30');

    await phone.expectLabel('End, 19:00');
});

test('warns about a room clash, and still saves', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession({ weekday: 1, start: '15:30', end: '16:30', room: 'Hall' });
    const phone = await openScreen(academy.operator, 'Schedule', 'Add a class on Monday at 15:00');

    await phone.fillFields({ 'Class name': 'Art B', Room: 'Hall' });
    await phone.expectText(/^Hall is also used by Piano A/);
    await phone.pressControls('Save');

    await phone.expectText('2 at once');
});

test('filters the grid by program', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession({ title: 'Piano A', weekday: 1 });
    await academy.addClassSession({ title: 'Art B', program: 'Art', weekday: 2 });

    const phone = await openScreen(academy.operator, 'Schedule', 'Program', 'Art');

    await phone.expectText('Art B');
    await phone.expectNoText('Piano A');
});

test('offers to clear a search that matches no class', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession();
    const phone = await openScreen(academy.operator, 'Schedule');

    await phone.fillFields({ 'Search classes': 'violin' });
    await phone.pressControls('Clear filters');

    await phone.expectText('Piano A');
});

test('deletes a class that has no students', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession();

    await openScreen(academy.instructor, 'Schedule', '0/10', 'Delete class', 'Delete class');

    await academy.expectDocuments('classSessions', []);
});

test('lets an instructor cancel one date of their class', async () => {
    const academy = await createTestAcademy();
    const { id: classId } = await academy.addClassSession();
    const phone = await openScreen(academy.instructor, 'Schedule', '0/10', 'Cancel one date');

    await phone.fillFields({ Reason: 'Competition' });
    await phone.pressControls('Cancel and tell families');

    await academy.expectDocuments('classCancellations', [
        { classId, startDate: TODAY, endDate: TODAY },
    ]);
});
