import { test as baseTest } from '../../../support/fixtures.js';
import { openRoute, submitSignIn } from '../../../support/web.js';
import { createAcademy } from './backend.js';

/** Adds `academy`, new for each test, and `openAsOperator(path)`, which signs `page` in to it. */
export const test = baseTest.extend({
    academy: async ({ request }, provide) => provide(await createAcademy(request)),
    openAsOperator: ({ page, academy }, provide) =>
        provide(async (path) => {
            await openRoute(page, path);
            await submitSignIn(page, academy.operator);
        }),
});

export const findRow = (page, text) => page.getByRole('listitem').filter({ hasText: text });

export const uploadRoster = (page, name, bytes) =>
    page
        .locator('input[type=file]')
        .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
