import path from 'node:path';

import { defineConfig, transformWithOxc } from 'vite';

import { CACHE_DIRECTORY } from '../runner/paths.js';

/** Rendering libraries ship their own browser files, which must resolve first. */
const EXTENSIONS = ['.web.js', '.web.mjs', '.js', '.mjs', '.json'];

const jsxInJsFiles = {
    name: 'jsx-in-js-files',
    enforce: 'pre',
    transform: {
        filter: { id: { include: /\/(mobile|dev\/preview)\/.*\.js$/, exclude: /node_modules/ } },
        handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
    },
};

export default defineConfig({
    root: import.meta.dirname,
    cacheDir: path.join(CACHE_DIRECTORY, 'node_modules/preview'),
    plugins: [jsxInJsFiles],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: {
        alias: { 'react-native': 'react-native-web' },
        extensions: EXTENSIONS,
        // With the default fields, moment's Korean locale registers on a second copy of moment.
        mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
        // Vite's scan misses the import that `jsxInJsFiles` adds, and would reload the first page.
        include: ['react/jsx-runtime'],
        rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions: EXTENSIONS } },
    },
});
