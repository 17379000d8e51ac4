import { createTestAcademy } from '../support/academy';
import { launchApp, openScreen } from '../support/phone';

test('check 12: a deletion request reaches the operator, and shows the parent a pending notice', async () => {
    const academy = await createTestAcademy();
    const operatorPhone = await launchApp({ user: academy.operator });
    const parentPhone = await openScreen(
        academy.parent,
        'Settings',
        'Delete my data',
        'Request deletion',
    );
    await parentPhone.expectText('Request deletion?');

    await parentPhone.pressControls('Request deletion');

    await parentPhone.expectText('Deletion is pending');
    await operatorPhone.expectText('Eunji Seo asked to be deleted');
});
