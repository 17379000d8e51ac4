/**
 * A step is a function of `{ page, academy, t }`, or the name of a control to press: a message key,
 * whose text starts the name, or a regular expression.
 */
import { PORTS } from '@madang/dev/environment';
import { updateAcademyDocuments } from '@madang/dev/seed/updateAcademyDocuments';
import { createTranslator } from '@madang/domain/translation';
import en from '@madang/mobile/src/i18n/en.json' with { type: 'json' };
import ko from '@madang/mobile/src/i18n/ko.json' with { type: 'json' };
import escapeRegExp from 'lodash/escapeRegExp.js';

import { fillFields, getControl } from '../support/phone.js';

const STEP_TIMEOUT_MS = 15_000;

export const createTranslate = (language) => createTranslator({ language, messages: { en, ko } }).t;

const pressNamedControl = ({ page, t }, nameOrKey, clickOptions) => {
    const name =
        typeof nameOrKey === 'string'
            ? new RegExp(`^${escapeRegExp(t(nameOrKey).split('{{')[0])}`)
            : nameOrKey;
    const control = page
        .getByRole('button', { name })
        .or(page.getByRole('radio', { name }))
        .or(page.getByRole('checkbox', { name }))
        .or(page.getByRole('switch', { name }));
    return control.first().click({ timeout: STEP_TIMEOUT_MS, ...clickOptions });
};

/** Waits for the screen to load, unless the last step has stalled the database on purpose. */
export const runSteps = async (context, steps) => {
    for (const step of steps) {
        await (typeof step === 'function' ? step(context) : pressNamedControl(context, step));
    }
    await context.page.getByRole('heading').first().waitFor();
    if (!steps.includes(stallDatabase)) {
        await context.page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    }
};

export const openTab =
    (key) =>
    ({ page, t }) =>
        getControl(page, t(key), 'tab').click();

export const longPress = (name) => (context) => pressNamedControl(context, name, { delay: 800 });

export const fillField =
    (key, value) =>
    ({ page, academy, t }) =>
        fillFields(page, { [t(key)]: typeof value === 'function' ? value(academy) : value });

export const waitForText =
    (key) =>
    ({ page, t }) =>
        page.getByText(t(key).split('{{')[0]).filter({ visible: true }).first().waitFor();

export const scrollToEnd = async ({ page }) => {
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await page.mouse.move(8, 400);
    await page.mouse.wheel(0, 5000);
};

export const disconnect = async ({ page }) => {
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await page.context().setOffline(true);
};

export const stallDatabase = ({ page }) =>
    page.route(
        (url) => url.port === String(PORTS.firestore),
        () => {},
    );

export const updateDocuments =
    (collection, changes) =>
    ({ academy }) =>
        updateAcademyDocuments(academy.academyId, collection, changes);

export const chooseInCheckout =
    (action) =>
    ({ page }) =>
        page.frameLocator('iframe').locator(`button[value=${action}]`).click();

export const signInAs = (role) => async (context) => {
    const { email, password } = context.academy.logins[role];
    await runSteps(context, [
        'auth.signIn',
        fillField('auth.email', email),
        fillField('auth.password', password),
        'auth.signIn',
    ]);
    await getControl(context.page, context.t('auth.email'), 'textbox').waitFor({ state: 'hidden' });
};
