import path from 'node:path';

import siteConfig from '@madang/web/vite.config.js';
import { mergeConfig } from 'vite';

import { CACHE_DIRECTORY } from '../runner/paths.js';
import { SITE_DIRECTORY } from './paths.js';

export default mergeConfig(siteConfig, {
    root: import.meta.dirname,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite-web'),
    build: { outDir: SITE_DIRECTORY },
});
