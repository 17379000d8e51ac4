import { waitFor, within } from '@testing-library/react-native';

import { createTestAcademy } from '../support/academy';
import { openScreen } from '../support/phone';

test('check 9: "On board" updates the parent’s screen and raises a notification', async () => {
    const academy = await createTestAcademy();
    await academy.addRun(await academy.addStudent());
    const parentPhone = await openScreen(academy.parent, 'Shuttle');
    await parentPhone.expectText('The shuttle is on its way to Doyun');
    const attendantPhone = await openScreen(academy.instructor, 'Shuttle', 'Route 1 · To academy');

    await attendantPhone.pressControls('Doyun Kim: On board');

    await parentPhone.expectText('Doyun is on the shuttle');
    await waitFor(() =>
        expect(parentPhone.notifier.displayed).toMatchObject([
            { title: 'Doyun is on the shuttle' },
        ]),
    );
});

test('check 10: a run with a rider on board cannot end, and lists the rider', async () => {
    const academy = await createTestAcademy();
    await academy.addRun(await academy.addStudent(), { state: 'onBoard' });
    const phone = await openScreen(academy.instructor, 'Shuttle', 'Route 1 · To academy');

    await phone.pressControls('End run');

    const sheet = await phone.findByLabelText('This run can’t end yet');
    expect(within(sheet).getByText('Doyun Kim')).toBeOnTheScreen();
    await academy.expectDocuments('shuttleRuns', [{ status: 'running' }]);
});
