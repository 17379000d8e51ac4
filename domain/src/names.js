import { getChoseong, hasBatchim } from 'es-hangul';

const KOREAN_NAME_PATTERN = /^[가-힣]{2,4}$/;
const COMPOUND_SURNAMES = ['남궁', '독고', '사공', '서문', '선우', '제갈', '황보'];

/** Returns 도윤 for 김도윤, and Doyun for Doyun Kim. A two-syllable name is returned whole. */
export const getGivenName = (name) => {
    if (!KOREAN_NAME_PATTERN.test(name)) {
        return name.split(' ')[0];
    }
    const hasLongGivenName = name.length === 4 && !COMPOUND_SURNAMES.includes(name.slice(0, 2));
    return name.slice(hasLongGivenName ? -3 : -2);
};

/** Returns at most two characters: the end of a Korean name, or the initials of any other. */
export const abbreviateName = (name) => {
    if (KOREAN_NAME_PATTERN.test(name)) {
        return name.slice(-2);
    }
    const firstWords = name.split(/\s+/).slice(0, 2);
    return firstWords
        .map(([initial]) => initial)
        .join('')
        .toUpperCase();
};

/**
 * Returns the given name as Korean speakers refer to a child: 도윤이, 수아. It ends in a vowel, so
 * the particles 가, 는 and 를 always fit.
 */
export const getFamiliarName = (name) => {
    const givenName = getGivenName(name);
    return hasBatchim(givenName) ? `${givenName}이` : givenName;
};

const normalizeSearchText = (text) => text.normalize('NFC').toLowerCase().replace(/\s/g, '');

/** Ignores case and spaces, and also matches initial consonants: ㄱㄷㅇ matches 김도윤. */
export const matchesSearchText = (text, searchText) => {
    const normalizedText = normalizeSearchText(text);
    const searchTerm = normalizeSearchText(searchText);
    return normalizedText.includes(searchTerm) || getChoseong(normalizedText).includes(searchTerm);
};
