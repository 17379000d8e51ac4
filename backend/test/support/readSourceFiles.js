import { readdirSync, readFileSync } from 'node:fs';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);

/** Returns the `path`, relative to src/, and the `text` of each module of the backend. */
export const readSourceFiles = () =>
    readdirSync(SOURCE_DIRECTORY, { recursive: true })
        .filter((path) => path.endsWith('.js'))
        .map((path) => ({ path, text: readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8') }));
