import { execa } from 'execa';

import { findMissingIndexes } from '../emulators/findMissingIndexes.js';
import { PROJECT_ID } from '../environment.js';
import { requireChromium } from '../runner/prerequisites.js';
import { runCommand } from '../runner/runCommand.js';
import { startBackend } from '../runner/startBackend.js';

/** Each stage gets new emulators, because their write time grows with the data and old listeners. */
const STAGES = [
    ['test', '--workspace=domain', '--workspace=backend', '--workspace=web'],
    ['test:ios', '--workspace=mobile'],
    ['test:android', '--workspace=mobile'],
    ['test', '--workspace=e2e'],
    ['test:simulation', '--workspace=mobile'],
];

await runCommand(async ({ addService, stopServices }) => {
    requireChromium();
    for (const scriptArguments of STAGES) {
        await startBackend(addService);
        await execa('npm', ['run', ...scriptArguments], { stdio: 'inherit' });
        const missingIndexes = await findMissingIndexes(PROJECT_ID);
        if (missingIndexes.length > 0) {
            throw new Error(`firestore.indexes.json lacks ${JSON.stringify(missingIndexes)}`);
        }
        await stopServices();
    }
});
