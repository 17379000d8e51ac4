import path from 'node:path';

import { HOST, PORTS } from '../environment.js';
import { ROOT_DIRECTORY } from './paths.js';
import { requireFreePorts } from './prerequisites.js';
import { startProcess } from './startProcess.js';

/** Serves the entry point in `dev/<name>/`, `web` or `preview`, and returns the stop function. */
export const startVite = async (name) => {
    await requireFreePorts([name]);
    return startProcess({
        name,
        command: 'vite',
        args: [`--host=${HOST}`, `--port=${PORTS[name]}`, '--strictPort'],
        readyPattern: /ready in/,
        cwd: path.join(ROOT_DIRECTORY, 'dev', name),
        preferLocal: true,
    });
};

export const startMetro = async () => {
    await requireFreePorts(['metro']);
    return startProcess({
        name: 'metro',
        command: 'react-native',
        args: [
            'start',
            `--config=${path.join(ROOT_DIRECTORY, 'dev/phone/metro.config.cjs')}`,
            `--host=${HOST}`,
            `--port=${PORTS.metro}`,
        ],
        readyPattern: /Dev server ready/,
        cwd: path.join(ROOT_DIRECTORY, 'mobile'),
        preferLocal: true,
    });
};
