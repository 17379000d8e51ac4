import { generateId } from '@madang/domain/ids';
import { expect } from '@playwright/test';

import {
    clickButton,
    fillFields,
    openConsolePage,
    openRoute,
    registerAcademy,
    submitSignIn,
} from '../../support/web.js';
import { createAccount } from './support/backend.js';
import { test } from './support/fixtures.js';

test('registers an academy, and keeps the session after a reload', async ({ page }) => {
    const { joinCode } = await registerAcademy(page);

    await page.reload();

    await expect(page.getByLabel('Academy code')).toHaveText(joinCode);
    await expect(page.getByText('1 of 5 steps done')).toBeVisible();
});

test('signs out', async ({ page, openAsOperator }) => {
    await openAsOperator('/dashboard');
    await page.getByLabel('Academy code').waitFor();

    await clickButton(page, 'Account');
    await page.getByRole('menuitem', { name: 'Sign out' }).click();

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('reports a wrong password', async ({ page, academy }) => {
    await openRoute(page, '/sign-in');

    await submitSignIn(page, { ...academy.operator, password: 'wrong-password' });

    await expect(page.getByRole('alert')).toHaveText('The email or password is not right.');
});

test('sends a password reset link', async ({ page, academy }) => {
    await openRoute(page, '/reset-password');

    await fillFields(page, { Email: academy.operator.email });
    await clickButton(page, 'Send the link');

    await expect(page.getByRole('status')).toContainText('the link is on its way');
});

test('keeps the selected language after a reload', async ({ page }) => {
    await openRoute(page, '/privacy');

    await clickButton(page, '한국어');
    await page.reload();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('개인정보 처리방침');
});

test('switches between the academies of one operator', async ({
    page,
    academy,
    openAsOperator,
}) => {
    const { joinCode } = await academy.operator.callFunction('registerAcademy', {
        id: generateId(),
        name: 'Saebit Academy',
        programs: ['Judo'],
        operatorName: 'Minji Kang',
        operatorPhone: '01000000101',
    });
    await openAsOperator('/dashboard');

    await page.getByLabel('Switch academy').selectOption('Saebit Academy');

    await expect(page.getByLabel('Academy code')).toHaveText(joinCode);
});

test('saves the academy profile', async ({ page, openAsOperator }) => {
    await openAsOperator('/academy');

    await fillFields(page, { 'Academy name': 'Saebit Academy' });
    await clickButton(page, 'Save changes');

    await expect(page.getByRole('navigation')).toContainText('Saebit Academy');
});

test('names the class that prevents renaming a program', async ({
    page,
    academy,
    openAsOperator,
}) => {
    await academy.addClassSession({ title: 'Piano A', program: 'Piano' });
    await openAsOperator('/academy');

    await fillFields(page, { 'Program 1': 'Keyboard' });
    await clickButton(page, 'Save changes');

    await expect(page.getByRole('alert')).toContainText('these classes use it: Piano A');
});

test('asks before leaving an edited form', async ({ page, openAsOperator }) => {
    await openAsOperator('/academy');
    await fillFields(page, { 'Academy name': 'Saebit Academy' });

    await openConsolePage(page, 'Staff');
    await clickButton(page, 'Stay');

    await expect(page.getByLabel('Academy name')).toHaveValue('Saebit Academy');
});

test('requests and cancels the deletion of an account with no academy', async ({
    page,
    request,
}) => {
    await openRoute(page, '/delete-account');
    await submitSignIn(page, await createAccount(request));

    await clickButton(page, 'Request deletion');
    await clickButton(page, 'Delete account');
    await expect(page.getByText('Deletion is pending')).toBeVisible();

    await clickButton(page, 'Cancel the request');
    await expect(page.getByText('What will be erased')).toBeVisible();
});

test('closes the academy of a last operator who types its name', async ({
    page,
    openAsOperator,
}) => {
    await openAsOperator('/delete-account');

    await page.getByLabel('To close it').fill('Hanbit Academy');
    await clickButton(page, 'Request deletion');
    await clickButton(page, 'Delete account');

    await expect(page.getByText('closes on the same day')).toBeVisible();
});
