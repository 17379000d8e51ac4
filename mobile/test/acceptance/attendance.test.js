import { createTestAcademy } from '../support/academy';
import { openScreen } from '../support/phone';

test('check 5: three present and one late show as 4 entered on Staff home', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['Ara', 'Bom', 'Chan', 'Dan', 'Eun']);
    const phone = await openScreen(academy.instructor, 'Attendance');

    await phone.pressControls(
        'Ara, Expected',
        'Bom, Expected',
        'Chan, Expected',
        'Dan, Expected',
        'Dan, Present',
    );
    await phone.openTab('Home');

    await phone.expectLabel('Entered 4');
});

test('check 6: two marks made offline sync on reconnection, and the banner clears', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['Ara', 'Bom']);
    const phone = await openScreen(academy.instructor, 'Attendance');
    await phone.expectText('Ara');
    await phone.disconnect();
    await phone.pressControls('Ara, Expected', 'Bom, Expected');
    await phone.expectText('You’re offline. 2 changes will be sent later.');

    phone.reconnect();

    await academy.expectDocuments('attendance', [{ state: 'present' }, { state: 'present' }]);
    await phone.expectNoText(/changes|Waiting to send/);
});
