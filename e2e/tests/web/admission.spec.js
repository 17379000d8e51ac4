import { generateId } from '@madang/domain/ids';
import { expect } from '@playwright/test';

import { clickButton, fillFields, openRoute } from '../../support/web.js';
import { test } from './support/fixtures.js';

const fillApplication = async (page, { joinCode }) => {
    await openRoute(page, '/apply');
    await fillFields(page, { 'Academy code': joinCode.toLowerCase() });
    await clickButton(page, 'Continue');
    await fillFields(page, {
        'Child’s name': 'Arin Song',
        'Birth date': '20190514',
        'Your name': 'Hyejin Moon',
        'Mobile number': '010 0000 0142',
    });
    await page.getByLabel('Program').selectOption('Piano');
    await page.getByText('Tue', { exact: true }).click();
    await page.getByLabel('I am this child’s legal guardian').check();
};

/** Submits the filled form, and returns the application's id. */
const submitApplication = async (page) => {
    const submission = page.waitForRequest('**/submitApplication');
    await clickButton(page, 'Submit application');
    await expect(page.getByLabel('Reference')).toHaveText(/^A-\w{6}$/);
    return (await submission).postDataJSON().data.id;
};

test('shows the invite on the status page once approved', async ({ page, academy }) => {
    const classId = generateId();
    await academy.addClassSession({ id: classId });
    await fillApplication(page, academy);
    const applicationId = await submitApplication(page);

    const { inviteCode } = await academy.callAsOperator('approveApplication', {
        applicationId,
        classIds: [classId],
        hasContacted: true,
    });

    await expect(page.getByRole('link', { name: 'Join in the app' })).toHaveAttribute(
        'href',
        `madang://invite/${inviteCode}`,
    );
});

test('shows the reason for a rejection when the status link is reopened', async ({
    page,
    academy,
}) => {
    await fillApplication(page, academy);
    const applicationId = await submitApplication(page);
    await academy.callAsOperator('rejectApplication', {
        applicationId,
        rejectReason: '<b>No seats</b>',
        hasContacted: true,
    });

    await page.reload();

    await expect(page.getByText('Their reason: <b>No seats</b>')).toBeVisible();
});

test('requires an address for the shuttle', async ({ page, academy }) => {
    await fillApplication(page, academy);

    await page.getByLabel('We need the shuttle').check();
    await clickButton(page, 'Submit application');

    await expect(page.getByLabel('Pickup address')).toBeFocused();
    await expect(page.getByLabel('Pickup address')).toHaveAccessibleDescription(
        /where the shuttle/,
    );
});

test('disables submission while offline', async ({ page, context, academy }) => {
    await fillApplication(page, academy);

    await context.setOffline(true);

    await expect(page.getByRole('button', { name: 'Needs a connection' })).toBeDisabled();
});

test('names the weekdays in Korean', async ({ page, academy }) => {
    await fillApplication(page, academy);

    await clickButton(page, '한국어');

    await expect(page.getByLabel('화요일')).toHaveValue('15:00');
});

test('reports an unknown academy code', async ({ page }) => {
    await openRoute(page, '/apply/000000');

    await expect(page.getByText('No academy has this code')).toBeVisible();
});

test('prints a poster whose address opens the form', async ({ page, academy, openAsOperator }) => {
    await openAsOperator('/poster');

    await page.goto(await page.getByText(`#/apply/${academy.joinCode}`).textContent());

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Apply to Hanbit Academy');
});
