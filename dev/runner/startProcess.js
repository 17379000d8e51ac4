import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { CACHE_DIRECTORY } from './paths.js';

/**
 * Starts `command`, logs its output to `<name>.log`, and resolves with its stop function once a
 * line matches `readyPattern`. The process is detached so that it receives exactly one SIGINT:
 * a second one makes the emulators exit without exporting their data.
 */
export const startProcess = ({ name, command, args, readyPattern, ...options }) => {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    const logPath = path.join(CACHE_DIRECTORY, `${name}.log`);
    const subprocess = execa(command, args, {
        all: true,
        buffer: false,
        detached: true,
        reject: false,
        stdin: 'ignore',
        ...options,
    });
    subprocess.all.pipe(createWriteStream(logPath));

    const stopProcess = async () => {
        subprocess.kill('SIGINT');
        await subprocess;
    };

    return new Promise((resolve, reject) => {
        createInterface({ input: subprocess.all }).on('line', (line) => {
            if (readyPattern.test(line)) {
                resolve(stopProcess);
            }
        });
        subprocess.then(({ exitCode }) =>
            reject(new Error(`${name} exited with exitCode=${exitCode}. See ${logPath}`)),
        );
    });
};
