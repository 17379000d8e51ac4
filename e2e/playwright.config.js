import { requireChromium } from '@madang/dev/runner/prerequisites';
import { defineConfig } from '@playwright/test';

export default defineConfig({
    testDir: 'tests',
    globalSetup: './support/startServers.js',
    timeout: 180_000,
    expect: { timeout: 20_000 },
    workers: 1,
    retries: process.env.CI ? 1 : 0,
    forbidOnly: true,
    reporter: 'list',
    use: {
        locale: 'en-US',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: requireChromium() },
    },
});
