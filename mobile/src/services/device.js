import { Linking, PixelRatio, Share } from 'react-native';

/** A request fails when no installed app handles it, which the caller cannot remedy. */
const logFailure = (error) => console.warn(error.message);

export const createDevice = () => {
    // Android can start a new activity, with another launch URL, in the same JavaScript runtime.
    let deliveredLaunchUrl = null;

    return {
        getLanguageTag: () => new Intl.DateTimeFormat().resolvedOptions().locale,
        getFontScale: () => PixelRatio.getFontScale(),
        shareText: (text) => Share.share({ message: text }).catch(logFailure),
        openUrl: (url) => Linking.openURL(url).catch(logFailure),
        openSettings: () => Linking.openSettings().catch(logFailure),

        onOpenUrl: (listener) => {
            let isSubscribed = true;
            const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
            Linking.getInitialURL().then((launchUrl) => {
                if (isSubscribed && launchUrl && launchUrl !== deliveredLaunchUrl) {
                    deliveredLaunchUrl = launchUrl;
                    listener(launchUrl);
                }
            }, logFailure);

            return () => {
                isSubscribed = false;
                subscription.remove();
            };
        },
    };
};
