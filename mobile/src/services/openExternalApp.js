import { Linking } from 'react-native';

const INTENT_URL_PATTERN = /^intent:(.*)#Intent(;.*)$/i;

/** A web page must not make the app open files on the device. */
const LOCAL_URL_PATTERN = /^(file|content):/i;

/**
 * Returns the URLs to try, in order. `Linking` cannot parse Android's intent syntax, which has two
 * forms: `intent://pay#Intent;scheme=card;package=P;end` and `intent:card://pay#Intent;package=P;end`.
 */
const listCandidateUrls = (url) => {
    const match = INTENT_URL_PATTERN.exec(url);
    if (!match) {
        return [url];
    }
    const [, target, parameters] = match;
    const scheme = /;scheme=([^;]+)/.exec(parameters)?.[1];
    const packageName = /;package=([\w.]+)/.exec(parameters)?.[1];
    const appUrl = scheme ? `${scheme}:${target}` : target;
    return packageName ? [appUrl, `market://details?id=${packageName}`] : [appUrl];
};

/** Opens the app that handles `url`, or its store page if `url` names one. Never rejects. */
export const openExternalApp = async (url) => {
    const allowedUrls = listCandidateUrls(url).filter(
        (candidate) => !LOCAL_URL_PATTERN.test(candidate),
    );
    for (const allowedUrl of allowedUrls) {
        try {
            await Linking.openURL(allowedUrl);
            return;
        } catch {
            // No installed app handles allowedUrl. The checkout stays open for another method.
        }
    }
};
