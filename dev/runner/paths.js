import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** The emulators' export, which keeps the data of `npm run dev` across restarts. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');

/** Log files and the Firebase CLI's settings. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.cache');
