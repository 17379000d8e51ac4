import path from 'node:path';

import { execa } from 'execa';

/** Builds in a child process: a dev server in this one sets NODE_ENV to `development`. */
export const buildSite = () =>
    execa('vite', ['build', `--config=${path.join(import.meta.dirname, 'vite.config.js')}`], {
        preferLocal: true,
        env: { NODE_ENV: 'production' },
    });
