/** Usage: npm run screenshots -- [--group NAME]... [--variant ko-dark-360]... [--scenario PATTERN] */
import { parseArgs } from 'node:util';

import { startCheckoutSandbox } from '@madang/dev/checkout/startCheckoutSandbox';
import { requireChromium } from '@madang/dev/runner/prerequisites';
import { runCommand } from '@madang/dev/runner/runCommand';
import { startEmulators } from '@madang/dev/runner/startEmulators';
import { chromium } from '@playwright/test';

import startServers from '../support/startServers.js';
import { captureGroup, OUTPUT_DIRECTORY, VARIANTS } from './captureGroup.js';
import { SCENARIO_GROUPS } from './scenarios/index.js';

const { values: options } = parseArgs({
    options: {
        group: { type: 'string', multiple: true, default: Object.keys(SCENARIO_GROUPS) },
        variant: { type: 'string', multiple: true, default: VARIANTS.map(({ name }) => name) },
        scenario: { type: 'string', default: '.' },
    },
});

await runCommand(async ({ addService, stopSignal }) => {
    // Playwright's own SIGINT handler would exit before the emulators have stopped.
    const browser = await chromium.launch({
        executablePath: requireChromium(),
        handleSIGINT: false,
    });
    stopSignal.then(() => browser.close());
    await addService(() => browser.close());
    await addService(startCheckoutSandbox());
    await addService(startServers());

    const variants = VARIANTS.filter(({ name }) => options.variant.includes(name));
    const languages = [...new Set(variants.map(({ language }) => language))];
    for (const groupName of options.group) {
        const group = SCENARIO_GROUPS[groupName];
        const scenarios = Object.entries(group.scenarios).filter(([name]) =>
            name.match(options.scenario),
        );
        // The emulator keeps the listeners of reloaded pages, which would slow the next group.
        const stopEmulators = await startEmulators();
        await Promise.all(
            languages.map((language) =>
                captureGroup(browser, {
                    ...group,
                    groupName,
                    scenarios,
                    language,
                    variants: variants.filter((variant) => variant.language === language),
                }),
            ),
        ).finally(stopEmulators);
    }
    console.log(`The contact sheets are in ${OUTPUT_DIRECTORY}`);
});
