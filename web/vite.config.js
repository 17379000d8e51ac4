import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
    // A function serves the site under its own name, so asset URLs are relative.
    base: './',
    plugins: [react()],
});
