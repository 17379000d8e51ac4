import { resolveLanguage } from '@madang/domain/languages';
import { createTranslator } from '@madang/domain/translation';

import { MESSAGES } from './messages.js';

const STORAGE_KEY = 'madang.language';

/** Returns a translator that follows the browser's language until the user chooses one. */
export const createSiteTranslator = () => {
    const language = resolveLanguage(localStorage.getItem(STORAGE_KEY) ?? navigator.language);
    const i18n = createTranslator({ language, messages: MESSAGES });
    document.documentElement.lang = language;
    i18n.on('languageChanged', (selectedLanguage) => {
        document.documentElement.lang = selectedLanguage;
        localStorage.setItem(STORAGE_KEY, selectedLanguage);
    });
    return i18n;
};
