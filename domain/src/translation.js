import { createInstance } from 'i18next';

import { createFormatters } from './formatters.js';
import { getFamiliarName, getGivenName } from './names.js';

/**
 * Returns an initialized i18next instance. `messages` maps each language to its message tree.
 * A message can apply any function of `createFormatters`, as in `{{dueDate, formatMonthDay}}`, and
 * `getGivenName` or `getFamiliarName`. Values are not HTML-escaped: callers render them as text.
 */
export const createTranslator = ({ language, messages }) => {
    const i18n = createInstance();
    i18n.init({
        lng: language,
        fallbackLng: false,
        initAsync: false,
        resources: { ko: { translation: messages.ko }, en: { translation: messages.en } },
        interpolation: { escapeValue: false },
    });

    const { formatter } = i18n.services;
    formatter.add('getGivenName', getGivenName);
    formatter.add('getFamiliarName', getFamiliarName);
    for (const name of Object.keys(createFormatters(language))) {
        formatter.add(name, (value, valueLanguage) => createFormatters(valueLanguage)[name](value));
    }
    return i18n;
};
