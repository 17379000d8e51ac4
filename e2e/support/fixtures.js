import { test as baseTest } from '@playwright/test';

import { openPhone, signIn, unloadPage } from './phone.js';

/** Adds `launchPhone(login)`, which opens a new phone and signs in if `login` is given. */
export const test = baseTest.extend({
    page: async ({ page }, provide) => {
        await provide(page);
        await unloadPage(page);
    },
    launchPhone: async ({ browser }, provide) => {
        const phones = [];
        await provide(async (login) => {
            const phone = await openPhone(browser);
            phones.push(phone);
            if (login) {
                await signIn(phone, login);
            }
            return phone;
        });
        for (const phone of phones) {
            await unloadPage(phone);
            await phone.context().close();
        }
    },
});
