import { PREVIEW_URL } from '@madang/dev/environment';

/** Opens the app's preview as a new phone with empty storage. */
export const openPhone = async (browser, contextOptions) => {
    const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        ...contextOptions,
    });
    const page = await context.newPage();
    await page.goto(PREVIEW_URL);
    return page;
};

/** Queries by role skip the screens and sheets that are covered. A string `name` matches exactly. */
export const getControl = (page, name, role = 'button') =>
    page.getByRole(role, { name, exact: true });

export const pressControl = (page, name, role) => getControl(page, name, role).click();

export const fillFields = async (page, valuesByLabel) => {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        await getControl(page, label, 'textbox').fill(value);
    }
};

export const signIn = async (page, { email, password }) => {
    await pressControl(page, 'Sign in');
    await fillFields(page, { Email: email, Password: password });
    await pressControl(page, 'Sign in');
};

/** Fires the `pagehide` that stops the page's listeners. Closing its context does not. */
export const unloadPage = async (page) => {
    await page.context().setOffline(false);
    await page.goto('about:blank');
};
