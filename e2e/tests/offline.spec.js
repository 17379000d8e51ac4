import { PORTS } from '@madang/dev/environment';
import { createSampleAcademy } from '@madang/dev/seed/createSampleAcademy';
import { expect } from '@playwright/test';

import { test } from '../support/fixtures.js';
import { getControl, pressControl, unloadPage } from '../support/phone.js';

test('keeps the session and the roster when a restart reaches no server', async ({
    launchPhone,
}) => {
    const { logins } = await createSampleAcademy();
    const phone = await launchPhone(logins.instructor);
    await phone.waitForFunction(() =>
        ['activeStudents', 'classSessions', 'attendance', 'cancellations', 'absenceReports'].every(
            (name) => Object.keys(localStorage).some((key) => key.endsWith(name)),
        ),
    );
    const previewUrl = phone.url();
    await unloadPage(phone);
    await phone.route(
        ({ port }) => Number(port) !== PORTS.preview,
        (route) => route.abort(),
    );

    await phone.goto(previewUrl);
    await pressControl(phone, 'Attendance', 'tab');
    await getControl(phone, /, (Expected|Present)$/)
        .first()
        .click();

    await expect(getControl(phone, '1 change is waiting to be sent.')).toBeVisible();
});
