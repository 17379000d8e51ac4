import { createInstance } from 'i18next';

import { appendParticle } from './names.js';

/**
 * Returns an initialized i18next instance. `messages` maps each language to its message tree.
 * Korean messages select a particle with `{{name, particle(pair: 이/가)}}`.
 * Values are not HTML-escaped: callers render the result as text.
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
    i18n.services.formatter.add('particle', (word, _language, { pair }) =>
        appendParticle(word, pair),
    );
    return i18n;
};
