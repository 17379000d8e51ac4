import path from 'node:path';

import { execa } from 'execa';

export const buildSite = () =>
    execa('vite', ['build', `--config=${path.join(import.meta.dirname, 'vite.config.js')}`], {
        preferLocal: true,
        env: { NODE_ENV: 'production' },
    });
