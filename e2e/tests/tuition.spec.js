import { createSampleAcademy } from '@madang/dev/seed/createSampleAcademy';
import { expect } from '@playwright/test';

import { test } from '../support/fixtures.js';
import { getControl, pressControl } from '../support/phone.js';

test('bills a month in three taps from Staff home', async ({ launchPhone }) => {
    const { logins } = await createSampleAcademy((collections) => ({
        ...collections,
        students: collections.students.map((student) => ({ ...student, leaves: [] })),
        invoices: [],
    }));
    const phone = await launchPhone(logins.operator);

    await pressControl(phone, 'Unpaid invoices 0');
    await pressControl(phone, 'Bill this month');
    await pressControl(phone, 'Create 60 invoices');

    await expect(getControl(phone, 'Unpaid 60', 'radio')).toBeVisible();
});

test('pays in two taps from Today, the first of which opens the checkout', async ({
    launchPhone,
}) => {
    const { logins } = await createSampleAcademy();
    const phone = await launchPhone(logins.parent);

    await pressControl(phone, 'Pay');
    await phone.frameLocator('iframe').locator('button[value=approve]').click();

    await expect(getControl(phone, /^₩[\d,]+ paid$/, 'heading')).toBeVisible();
});
