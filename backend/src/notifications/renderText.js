import { createTranslator } from '@madang/domain/translation';

import en from './messages/en.json' with { type: 'json' };
import ko from './messages/ko.json' with { type: 'json' };

const i18n = createTranslator({ language: 'ko', messages: { en, ko } });

/** Returns the `title` and `body` of a notification. `values.context` selects a variant. */
export const renderText = (type, values, language) => {
    const options = { lng: language, context: values.context, replace: values };
    return { title: i18n.t(`${type}.title`, options), body: i18n.t(`${type}.body`, options) };
};
