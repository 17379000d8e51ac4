import { execa } from 'execa';

import { findMissingIndexes } from '../emulators/findMissingIndexes.js';
import { PROJECT_ID } from '../environment.js';
import { requireChromium } from '../runner/prerequisites.js';
import { runCommand } from '../runner/runCommand.js';
import { startBackend } from '../runner/startBackend.js';

/** The simulation loads the emulators heavily, so it runs alone and last. */
const SCRIPTS = [
    ...['domain', 'backend', 'web', 'mobile', 'e2e'].map((workspace) => ['test', workspace]),
    ['test:simulation', 'mobile'],
];

await runCommand(async ({ addService }) => {
    requireChromium();
    await startBackend(addService);
    for (const [script, workspace] of SCRIPTS) {
        await execa('npm', ['run', script, `--workspace=${workspace}`], { stdio: 'inherit' });
    }

    const missingIndexes = await findMissingIndexes(PROJECT_ID);
    if (missingIndexes.length > 0) {
        throw new Error(`firestore.indexes.json lacks ${JSON.stringify(missingIndexes)}`);
    }
});
