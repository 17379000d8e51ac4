import { execa } from 'execa';

import { findMissingIndexes } from '../emulators/findMissingIndexes.js';
import { PROJECT_ID } from '../environment.js';
import { requireChromium } from '../runner/prerequisites.js';
import { runCommand } from '../runner/runCommand.js';
import { startBackend } from '../runner/startBackend.js';

const WORKSPACES = ['domain', 'backend', 'web', 'mobile', 'e2e'];

await runCommand(async ({ addService }) => {
    requireChromium();
    await startBackend(addService);
    for (const workspace of WORKSPACES) {
        await execa('npm', ['test', `--workspace=${workspace}`], { stdio: 'inherit' });
    }

    const missingIndexes = await findMissingIndexes(PROJECT_ID);
    if (missingIndexes.length > 0) {
        throw new Error(`firestore.indexes.json lacks ${JSON.stringify(missingIndexes)}`);
    }
});
