import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ID } from '../environment.js';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './paths.js';
import { requireFreePorts, requireProgram } from './prerequisites.js';
import { startProcess } from './startProcess.js';

/** A recent `motd.fetched` keeps the Firebase CLI from requesting its message of the day. */
const writeOfflineCliSettings = () => {
    const settingsDirectory = path.join(CACHE_DIRECTORY, 'configstore');
    mkdirSync(settingsDirectory, { recursive: true });
    writeFileSync(
        path.join(settingsDirectory, 'firebase-tools.json'),
        JSON.stringify({ motd: { fetched: Date.now() } }),
    );
};

/** Starts the emulators, empty unless `dataDirectory` is given, and returns their stop function. */
export const startEmulators = async ({ dataDirectory } = {}) => {
    requireProgram('Java 17 or later', ['java']);
    requireProgram('The Firebase CLI', ['firebase']);
    await requireFreePorts(['auth', 'firestore', 'functions', 'inspector']);
    writeOfflineCliSettings();

    const args = [
        'emulators:start',
        `--config=${path.join(ROOT_DIRECTORY, 'firebase.dev.json')}`,
        `--project=${PROJECT_ID}`,
        '--only=auth,firestore,functions',
        // Runs all functions in one process, instead of one process for each concurrent call.
        '--inspect-functions',
    ];
    if (dataDirectory) {
        mkdirSync(dataDirectory, { recursive: true });
        args.push(`--import=${dataDirectory}`, '--export-on-exit');
    }

    return startProcess({
        name: 'emulators',
        command: 'firebase',
        args,
        readyPattern: /All emulators ready/,
        cwd: CACHE_DIRECTORY,
        env: {
            FUNCTIONS_DISCOVERY_TIMEOUT: '120',
            METADATA_SERVER_DETECTION: 'none',
            XDG_CONFIG_HOME: CACHE_DIRECTORY,
            npm_config_offline: 'true',
        },
    });
};
