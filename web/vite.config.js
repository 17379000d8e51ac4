import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
    // A function serves the site under its own name, so asset URLs are relative.
    base: './',
    plugins: [react()],
    // With the default `jsnext:main`, the Korean locale registers with a second copy of moment.
    resolve: { mainFields: ['browser', 'module', 'main'] },
});
