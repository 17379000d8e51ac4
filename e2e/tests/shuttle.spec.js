import { createSampleAcademy } from '@madang/dev/seed/createSampleAcademy';
import { expect } from '@playwright/test';

import { test } from '../support/fixtures.js';
import { getControl, pressControl } from '../support/phone.js';

test('shows an attendant’s drop-off on the parent’s screen and as a notification', async ({
    launchPhone,
}) => {
    const { logins } = await createSampleAcademy();
    const parentPhone = await launchPhone(logins.parent);
    await pressControl(parentPhone, 'Turn on notifications');
    const attendantPhone = await launchPhone(logins.instructor);
    await pressControl(attendantPhone, 'Shuttle', 'tab');
    await pressControl(attendantPhone, /^1호차 · To academy/);

    await pressControl(attendantPhone, '김도윤: Dropped off');

    await expect(
        parentPhone.getByRole('status').getByText(/김도윤 got off 1호차 at \d\d:\d\d/),
    ).toBeVisible();
    await expect(getControl(parentPhone, '도윤 was dropped off', 'heading')).toBeVisible();
});
