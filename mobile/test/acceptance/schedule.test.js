import { createTestAcademy } from '../support/academy';
import { pickTime } from '../support/flows';
import { openScreen } from '../support/phone';

test('check 4: an overlapping class is rejected, and the conflict is named', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession({ title: 'Piano A', weekday: 2, start: '15:00', end: '16:00' });
    const phone = await openScreen(
        academy.instructor,
        'Schedule',
        'Add a class on Tuesday at 16:00',
    );
    await phone.fillFields({ 'Class name': 'Piano B' });
    await pickTime(phone, 'Start', '15:30');
    await pickTime(phone, 'End', '16:30');

    await phone.pressControls('Save');

    await phone.expectText('The instructor already has Piano A on Tuesday, 15:00–16:00.');
    expect(await academy.listDocuments('classSessions')).toHaveLength(1);
});

test('check 11: the schedule filtered by one child shows only that child’s classes', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['Doyun Kim'], { title: 'Piano A', weekday: 2 });
    await academy.addClassWithStudents(['Sua Kim'], { title: 'Art B', weekday: 4 });
    const phone = await openScreen(academy.parent, 'Schedule');
    await phone.expectText('Piano A');

    await phone.selectChip('Sua Kim');

    await phone.expectNoText(/Piano A/);
    await phone.expectText('Art B');
});
