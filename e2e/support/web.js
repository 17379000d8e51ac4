import { WEB_SERVICE_URL } from '@madang/dev/environment';
import { generateId } from '@madang/domain/ids';
import { expect } from '@playwright/test';

const PASSWORD = 'correct-horse-7';

export const openRoute = (page, path) => page.goto(`${WEB_SERVICE_URL}#${path}`);

/** `scope` is a page or a locator. */
export const clickButton = (scope, name) =>
    scope.getByRole('button', { name, exact: true }).click();

export const fillFields = async (scope, valuesByLabel) => {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        await scope.getByLabel(label, { exact: true }).fill(value);
    }
};

export const openConsolePage = (page, name) =>
    page.getByRole('navigation').getByRole('link', { name }).click();

/** Creates an account and its academy, and leaves `page` signed in on the dashboard. */
export const registerAcademy = async (
    page,
    {
        name = 'Hanbit Academy',
        programs = ['Piano', 'Art'],
        operatorName = 'Minji Kang',
        operatorPhone = '010-0000-0101',
        siteUrl = WEB_SERVICE_URL,
    } = {},
) => {
    const email = `operator-${generateId().toLowerCase()}@example.com`;
    await page.goto(`${siteUrl}#/register`);
    await fillFields(page, { Email: email, Password: PASSWORD });
    await clickButton(page, 'Create account');

    await fillFields(page, {
        'Academy name': name,
        'Your name': operatorName,
        'Mobile number': operatorPhone,
    });
    for (const [index, program] of programs.entries()) {
        await clickButton(page, 'Another program');
        await fillFields(page, { [`Program ${index + 1}`]: program });
    }
    await clickButton(page, 'Register academy');

    const joinCode = await page.getByLabel('Academy code').textContent();
    return { email, password: PASSWORD, joinCode };
};

/** Invites an instructor as the signed-in operator, and returns the invite code as displayed. */
export const inviteInstructor = async (page, name) => {
    await openConsolePage(page, 'Staff');
    await clickButton(page, 'Invite staff');
    const dialog = page.getByRole('dialog');
    await fillFields(dialog, { Name: name });
    await clickButton(dialog, 'Create invite');

    const inviteCode = await dialog.getByLabel('Invite code').textContent();
    await clickButton(dialog, 'Done');
    await expect(dialog).toBeHidden();
    return inviteCode;
};

/** Submits the sign-in form that `page` shows. */
export const submitSignIn = async (page, { email, password }) => {
    await fillFields(page, { Email: email, Password: password });
    await clickButton(page, 'Sign in');
};
