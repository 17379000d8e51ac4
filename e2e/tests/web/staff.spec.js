import { expect } from '@playwright/test';

import { clickButton, inviteInstructor, openRoute, submitSignIn } from '../../support/web.js';
import { createAccount } from './support/backend.js';
import { findRow, test } from './support/fixtures.js';

test('lists an invited instructor once they redeem the code', async ({
    page,
    request,
    openAsOperator,
}) => {
    await openAsOperator('/dashboard');
    const inviteCode = await inviteInstructor(page, 'Sora Yoon');
    const instructor = await createAccount(request);

    await instructor.callFunction('redeemInvite', {
        inviteCode,
        name: 'Sora Yoon',
        phone: '01000000102',
    });

    await expect(findRow(page, 'Sora Yoon')).toHaveText([/010-0000-0102/]);
});

test('revokes an invite', async ({ page, openAsOperator }) => {
    await openAsOperator('/dashboard');
    const inviteCode = await inviteInstructor(page, 'Sora Yoon');

    await clickButton(findRow(page, inviteCode), 'Revoke');
    await clickButton(page.getByRole('dialog'), 'Revoke');

    await expect(page.getByText('No invites are waiting')).toBeVisible();
});

test('invites by keyboard, and returns the focus to the opener', async ({
    page,
    openAsOperator,
}) => {
    await openAsOperator('/staff');
    const opener = page.getByRole('button', { name: 'Invite staff' });

    await opener.press('Enter');
    await expect(page.getByLabel('Name')).toBeFocused();
    await page.keyboard.type('Sora Yoon\n');
    await page.getByLabel('Invite code').waitFor();
    await page.keyboard.press('Escape');

    await expect(opener).toBeFocused();
});

test('closes the open console of a demoted operator', async ({
    page,
    browser,
    academy,
    openAsOperator,
}) => {
    const otherPage = await browser.newPage();
    await openRoute(otherPage, '/academy');
    await submitSignIn(otherPage, await academy.addStaffMember('operator', 'Sora Yoon'));
    await otherPage.getByLabel('Academy name').waitFor();
    await openAsOperator('/staff');

    await clickButton(findRow(page, 'Sora Yoon'), 'Change role');
    await clickButton(page.getByRole('dialog'), 'Change role');

    await expect(otherPage.getByText('You don’t operate an academy')).toBeVisible();
    await otherPage.close();
});

test('removes an instructor and reassigns their class', async ({
    page,
    academy,
    openAsOperator,
}) => {
    const { authUserId } = await academy.addStaffMember('instructor', 'Sora Yoon');
    await academy.addClassSession({ instructorId: authUserId });
    await openAsOperator('/staff');

    await clickButton(findRow(page, 'Sora Yoon'), 'Remove');
    await page.getByLabel('Who takes over').selectOption('Minji Kang');
    await clickButton(page.getByRole('dialog'), 'Remove');

    await expect(page.getByRole('listitem')).toHaveText([/Minji Kang.*1 class/]);
});
