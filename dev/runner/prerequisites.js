import { createServer } from 'node:net';

import which from 'which';

import { HOST, PORTS } from '../environment.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the first of `commands` on PATH, or throws an error naming `description`. */
export const requireProgram = (description, commands) => {
    const programPath = commands
        .map((command) => which.sync(command, { nothrow: true }))
        .find(Boolean);
    if (!programPath) {
        throw new Error(`${description} is required, but "${commands[0]}" was not found on PATH.`);
    }
    return programPath;
};

export const requireChromium = () => {
    const { CHROMIUM_PATH } = process.env;
    return requireProgram('Chromium', CHROMIUM_PATH ? [CHROMIUM_PATH] : CHROMIUM_COMMANDS);
};

/** `serviceName` is a key of `PORTS`. */
export const isPortFree = (serviceName) =>
    new Promise((resolve) => {
        const server = createServer().once('error', () => resolve(false));
        server.listen(PORTS[serviceName], HOST, () => server.close(() => resolve(true)));
    });

export const requireFreePorts = async (serviceNames) => {
    for (const serviceName of serviceNames) {
        if (!(await isPortFree(serviceName))) {
            throw new Error(`Port ${PORTS[serviceName]} (${serviceName}) is already in use.`);
        }
    }
};
