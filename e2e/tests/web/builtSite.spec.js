import AxeBuilder from '@axe-core/playwright';
import { FUNCTIONS_URL } from '@madang/dev/environment';
import { buildSite } from '@madang/dev/web/buildSite';
import { generateId } from '@madang/domain/ids';
import { buildApplicationForm } from '@madang/domain/test/builders';
import { buildRosterRows, toKoreanCsv } from '@madang/web/test/support/rosters.js';
import { expect } from '@playwright/test';

import { clickButton, openConsolePage, registerAcademy, submitSignIn } from '../../support/web.js';
import { test, uploadRoster } from './support/fixtures.js';

const SITE_URL = `${FUNCTIONS_URL}/site/`;
const PUBLIC_PATHS = [
    '/',
    '/register',
    '/reset-password',
    '/apply',
    '/privacy',
    '/missing',
    '/sign-in',
];
const SIGNED_IN_PATHS = [
    '/register',
    '/delete-account',
    '/dashboard',
    '/academy',
    '/staff',
    '/invites',
    '/poster',
    '/export',
    '/import',
];

const expectAccessiblePage = async (page) => {
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
    const { violations } = await new AxeBuilder({ page }).analyze();
    const overflowPixels = await page.evaluate(
        () => document.documentElement.scrollWidth - window.innerWidth,
    );
    expect
        .soft({ violations, overflowPixels }, page.url())
        .toEqual({ violations: [], overflowPixels: 0 });
};

const expectAccessiblePaths = async (page, paths) => {
    for (const path of paths) {
        await page.goto(`${SITE_URL}#${path}`);
        // A hash change alone would leave the previous page visible for a moment.
        await page.reload();
        await expectAccessiblePage(page);
    }
};

test.beforeAll(buildSite);

test('registers, imports and exports under the Content-Security-Policy', async ({ page }) => {
    await page.addInitScript(() => {
        window.blockedUris = [];
        document.addEventListener('securitypolicyviolation', ({ blockedURI }) =>
            window.blockedUris.push(blockedURI),
        );
    });
    const response = await page.goto(SITE_URL);
    expect(response.headers()['content-security-policy']).toContain("default-src 'self'");

    await registerAcademy(page, { siteUrl: SITE_URL });
    await openConsolePage(page, 'Import students');
    await uploadRoster(page, 'roster.csv', toKoreanCsv(buildRosterRows(3)));
    await clickButton(page, 'Import 3 students');
    await page.getByText('3 students imported').waitFor();
    await openConsolePage(page, 'Export to Excel');
    for (const name of ['Student register', 'Attendance', 'Tuition ledger', 'Shuttle log']) {
        const pendingDownload = page.waitForEvent('download');
        await clickButton(page.getByRole('region', { name }), 'Download');
        expect((await pendingDownload).suggestedFilename()).toContain(name);
    }

    expect(await page.evaluate(() => window.blockedUris)).toEqual([]);
});

for (const [width, colorScheme] of [
    [1440, 'light'],
    [360, 'dark'],
]) {
    test(`passes axe on every page at width=${width} in ${colorScheme} mode`, async ({
        page,
        academy,
    }) => {
        const { joinCode, callAsOperator } = academy;
        const { statusToken } = await callAsOperator('submitApplication', {
            id: generateId(),
            joinCode,
            hasConsent: true,
            application: buildApplicationForm(),
        });
        await callAsOperator('importStudents', { rows: buildRosterRows(2) });
        await callAsOperator('createFamilyInvites');
        await academy.addStaffMember('instructor', 'Sora Yoon');
        await page.setViewportSize({ width, height: 900 });
        await page.emulateMedia({ colorScheme });

        await expectAccessiblePaths(page, [
            `/apply/${joinCode}`,
            `/status/${statusToken}`,
            ...PUBLIC_PATHS,
        ]);
        await submitSignIn(page, academy.operator);
        await page.getByLabel('Academy code').waitFor();
        await expectAccessiblePaths(page, SIGNED_IN_PATHS);
        await uploadRoster(page, 'roster.csv', toKoreanCsv(buildRosterRows(4)));
        await page.getByRole('tablist').waitFor();
        await expectAccessiblePage(page);
    });
}
