export const LANGUAGES = ['ko', 'en'];

/** Maps a BCP 47 `languageTag`, such as `ko-KR`, to one of `LANGUAGES`. */
export const resolveLanguage = (languageTag) => (/^ko\b/i.test(languageTag) ? 'ko' : 'en');
