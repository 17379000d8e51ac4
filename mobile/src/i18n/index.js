// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createTranslator } from '@madang/domain/translation';

import en from './en.json';
import ko from './ko.json';

export const createAppTranslator = (language) =>
    createTranslator({ language, messages: { en, ko } });
