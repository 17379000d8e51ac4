import path from 'node:path';

/** The build of this entry point, which the emulated `site` function serves. */
export const SITE_DIRECTORY = path.join(import.meta.dirname, 'dist');
