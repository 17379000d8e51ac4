/** Usage: npm run screenshots -- [--group NAME]... [--variant ko-dark-360]... [--scene PATTERN] */
import { parseArgs } from 'node:util';

import { isPortFree, requireChromium } from '@madang/dev/runner/prerequisites';
import { runCommand } from '@madang/dev/runner/runCommand';
import { startBackend } from '@madang/dev/runner/startBackend';
import { chromium } from '@playwright/test';

import startServers from '../support/startServers.js';
import { captureGroup, OUTPUT_DIRECTORY, VARIANTS } from './captureGroup.js';
import { SCENE_GROUPS } from './scenes/index.js';

const { values: options } = parseArgs({
    options: {
        group: { type: 'string', multiple: true, default: Object.keys(SCENE_GROUPS) },
        variant: { type: 'string', multiple: true, default: VARIANTS.map(({ name }) => name) },
        scene: { type: 'string', default: '.' },
    },
});

await runCommand(async ({ addService }) => {
    const browser = await chromium.launch({ executablePath: requireChromium() });
    await addService(() => browser.close());
    if (await isPortFree('firestore')) {
        await startBackend(addService);
    }
    await addService(startServers());

    const variants = VARIANTS.filter(({ name }) => options.variant.includes(name));
    const languages = [...new Set(variants.map(({ language }) => language))];
    for (const groupName of options.group) {
        const group = SCENE_GROUPS[groupName];
        const scenes = Object.entries(group.scenes).filter(([name]) => name.match(options.scene));
        await Promise.all(
            languages.map((language) =>
                captureGroup(browser, {
                    ...group,
                    groupName,
                    scenes,
                    language,
                    variants: variants.filter((variant) => variant.language === language),
                }),
            ),
        );
    }
    console.log(`The contact sheets are in ${OUTPUT_DIRECTORY}`);
});
