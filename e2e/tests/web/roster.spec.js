import { readFile } from 'node:fs/promises';

import { buildRosterRows, toKoreanCsv } from '@madang/web/test/support/rosters.js';
import { expect } from '@playwright/test';

import { getControl, pressControl } from '../../support/phone.js';
import { clickButton, fillFields, openConsolePage, registerAcademy } from '../../support/web.js';
import { findRow, test, uploadRoster } from './support/fixtures.js';

const CLASS_HEADER = ['이름', '생년월일', '보호자', '연락처', '반'];
const DOYUN_CELLS = ['김도윤', '2018.5.14', '서은지', '010-0000-0117', 'Piano A'];
const SUA_CELLS = ['김수아', '2020.11.3', '서은지', '010-0000-0117', 'Piano A'];

const pasteCells = async (page, rows) => {
    await fillFields(page, { 'Pasted cells': rows.map((cells) => cells.join('\t')).join('\n') });
    await clickButton(page, 'Check pasted cells');
};

test('imports 180 students from a CP949 file, and finds them in the app', async ({
    page,
    launchPhone,
}) => {
    const rows = buildRosterRows(180);
    const login = await registerAcademy(page);
    await openConsolePage(page, 'Import students');

    await uploadRoster(page, '원생 명단.csv', toKoreanCsv(rows));
    await clickButton(page, 'Import 180 students');
    await expect(page.getByText('180 students imported')).toBeVisible();

    const phone = await launchPhone(login);
    await pressControl(phone, /Manage/, 'tab');
    await pressControl(phone, /^Students/);
    await expect(phone.getByText('180 students')).toBeVisible();
    await phone.getByPlaceholder('Search by name or phone').fill(rows.at(-1).name);
    await expect(getControl(phone, new RegExp(rows.at(-1).name))).toBeVisible();
});

test('completes an interrupted import without duplicates', async ({ page, openAsOperator }) => {
    const dropResponse = async (route) => {
        await route.fetch();
        await route.abort();
    };
    await openAsOperator('/import');
    await uploadRoster(page, 'roster.csv', toKoreanCsv(buildRosterRows(50)));
    await page.route('**/importStudents', dropResponse, { times: 1 });
    await clickButton(page, 'Import 50 students');
    await expect(page.getByRole('alert')).toContainText('The import stopped');

    await clickButton(page, 'Import 20 students');

    await expect(page.getByText('20 students imported')).toBeVisible();
});

test('gives siblings one invite slip', async ({ page, openAsOperator }) => {
    await openAsOperator('/import');
    await pasteCells(page, [CLASS_HEADER, DOYUN_CELLS, SUA_CELLS]);
    await clickButton(page, 'Leave out classes');
    await expect(page.getByText('2 siblings, one invite')).toBeVisible();

    await clickButton(page, 'Import 2 students');
    await page.getByRole('link', { name: 'Print invite slips' }).click();

    await expect(page.getByRole('article')).toHaveText([/김도윤, 김수아.*\w{4}-\w{4}-\w{4}/]);
});

test('shows the class that would overflow and the row that does not fit', async ({
    page,
    academy,
    openAsOperator,
}) => {
    await academy.addClassSession({ title: 'Piano A', capacity: 1 });
    await openAsOperator('/import');

    await pasteCells(page, [CLASS_HEADER, DOYUN_CELLS, SUA_CELLS]);

    await expect(page.getByText('Piano A (Tue 15:00): 1 over its capacity of 1')).toBeVisible();
    await expect(findRow(page, 'Row 3')).toContainText('Class full');
});

test('lets the operator map cells that have no header', async ({ page, openAsOperator }) => {
    await openAsOperator('/import');
    await pasteCells(page, [DOYUN_CELLS]);

    for (const [index, label] of ['Name', 'Birth date', 'Guardian', 'Guardian phone'].entries()) {
        await page.getByLabel(label, { exact: true }).selectOption(String(index));
    }

    await expect(findRow(page, '김도윤')).toContainText('May 14, 2018');
});

test('says how to convert an .xls file', async ({ page, openAsOperator }) => {
    await openAsOperator('/import');

    await uploadRoster(page, 'roster.xls', []);

    await expect(page.getByRole('alert')).toContainText('choose Save As');
});

test('imports an exported register back unchanged', async ({ page, academy, openAsOperator }) => {
    await academy.callAsOperator('importStudents', { rows: buildRosterRows(3) });
    await openAsOperator('/export');
    const pendingDownload = page.waitForEvent('download');
    await clickButton(page.getByRole('region', { name: 'Student register' }), 'Download');
    const download = await pendingDownload;

    await openConsolePage(page, 'Import students');
    await uploadRoster(page, download.suggestedFilename(), await readFile(await download.path()));

    await expect(page.getByRole('tab')).toHaveText(['0New', '3Already here', '0Need fixing']);
});
