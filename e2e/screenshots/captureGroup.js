import path from 'node:path';

import { createSampleAcademy } from '@madang/dev/seed/createSampleAcademy';
import { PREVIEW_URL } from '@madang/dev/environment';
import { ROOT_DIRECTORY } from '@madang/dev/runner/paths';
import { LANGUAGES } from '@madang/domain/languages';
import chunk from 'lodash/chunk.js';

import { openPhone, unloadPage } from '../support/phone.js';
import { scaleText } from './scaleText.js';
import { createTranslate, runSteps, signInAs } from './steps.js';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const SMALL_VIEWPORT = { width: 360, height: 640 };
const VIEWPORTS = [{ width: 390, height: 844 }, SMALL_VIEWPORT];
const LARGE_FONT_SCALE = 1.5;
const COLUMN_COUNT = 5;
const SHOTS_PER_SHEET = 10;
const SETTLE_DELAY_MS = 400;

/** A language's large-text variant comes last, because `scaleText` lasts until the page reloads. */
export const VARIANTS = LANGUAGES.flatMap((language) => [
    ...VIEWPORTS.flatMap((viewport) =>
        ['light', 'dark'].map((colorScheme) => ({
            name: `${language}-${colorScheme}-${viewport.width}`,
            language,
            viewport,
            colorScheme,
        })),
    ),
    {
        name: `${language}-large-text`,
        language,
        viewport: SMALL_VIEWPORT,
        colorScheme: 'light',
        fontScale: LARGE_FONT_SCALE,
    },
]);

const writeContactSheets = async (browser, fileName, shots) => {
    const page = await browser.newPage();
    for (const [index, sheetShots] of chunk(shots, SHOTS_PER_SHEET).entries()) {
        const cells = sheetShots.map(
            ({ scenarioName, png }) =>
                `<div>${scenarioName}<br><img src="data:image/png;base64,${png.toString('base64')}"></div>`,
        );
        await page.setContent(`
            <style>
                main { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 10px;
                    padding: 10px; background: #c9c9d6; font: 15px sans-serif; }
                img { border-radius: 16px; }
            </style>
            <main>${cells.join('')}</main>`);
        await page
            .locator('main')
            .screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}-${index + 1}.png`) });
    }
    await page.close();
};

/** Runs each scenario from a restarted app, on a new sample academy, and captures it in each variant. */
export const captureGroup = async (
    browser,
    { groupName, role, prepareData, scenarios, language, variants },
) => {
    const academy = await createSampleAcademy(prepareData);
    const page = await openPhone(browser, { locale: language, reducedMotion: 'reduce' });
    const context = { page, academy, t: createTranslate(language) };
    const shots = [];
    page.on('pageerror', (error) => console.error(`${groupName}: ${error.stack}`));
    await runSteps(context, role ? [signInAs(role)] : []);

    for (const [scenarioName, steps] of scenarios) {
        await page.unrouteAll();
        await page.context().setOffline(false);
        await page.setViewportSize(SMALL_VIEWPORT);
        await page.goto(PREVIEW_URL);
        await runSteps(context, steps).catch((error) => {
            console.error(`${groupName}/${scenarioName} (${language}) failed: ${error.message}`);
            process.exitCode = 1;
        });
        await page.mouse.move(0, 0);
        for (const { name, viewport, colorScheme, fontScale } of variants) {
            await page.emulateMedia({ colorScheme });
            await page.setViewportSize(viewport);
            await page.waitForTimeout(SETTLE_DELAY_MS);
            if (fontScale) {
                await page.evaluate(scaleText, fontScale);
            }
            const png = await page.screenshot({
                animations: 'disabled',
                path: path.join(OUTPUT_DIRECTORY, name, `${scenarioName}.png`),
            });
            shots.push({ variantName: name, scenarioName, png });
        }
    }

    await page.unrouteAll();
    await unloadPage(page);
    await page.context().close();
    for (const { name } of variants) {
        await writeContactSheets(
            browser,
            `${groupName}-${name}`,
            shots.filter(({ variantName }) => variantName === name),
        );
    }
};
