import { useEffect, useRef } from 'react';
import { WebView } from 'react-native-webview';

import { openExternalApp } from './openExternalApp';

/** Passes every URL to `handleRequest`. The library's own handler cannot open `intent:` URLs. */
const ALL_ORIGINS = ['*'];

/** Android reports a failed page as `onLoad` and then `onError`, so a load waits for an error. */
const ERROR_WINDOW_MS = 100;

const isPageUrl = (url) => /^(https?|about|blob|data|javascript):/i.test(url);

const handleRequest = ({ url }) => {
    if (isPageUrl(url)) {
        return true;
    }
    openExternalApp(url);
    return false;
};

const CheckoutWebView = ({ url, onPageLoad, onError }) => {
    const webViewRef = useRef(null);
    const loadTimerRef = useRef(null);

    useEffect(() => () => clearTimeout(loadTimerRef.current), []);

    const handleLoad = ({ nativeEvent }) => {
        if (isPageUrl(nativeEvent.url)) {
            loadTimerRef.current = setTimeout(() => onPageLoad(nativeEvent.url), ERROR_WINDOW_MS);
        }
    };
    const handleFailure = () => {
        clearTimeout(loadTimerRef.current);
        onError();
    };
    const handleLoadError = (event) => {
        // Suppresses the library's untranslated error view.
        event.preventDefault();
        const failedUrl = event.nativeEvent.url;
        if (failedUrl && !isPageUrl(failedUrl)) {
            // Android navigates to an app's URL when handleRequest takes over 250 ms to answer.
            webViewRef.current.goBack();
        } else {
            handleFailure();
        }
    };

    return (
        <WebView
            ref={webViewRef}
            source={{ uri: url }}
            originWhitelist={ALL_ORIGINS}
            setSupportMultipleWindows={false}
            startInLoadingState
            onShouldStartLoadWithRequest={handleRequest}
            onLoad={handleLoad}
            onError={handleLoadError}
            onHttpError={handleFailure}
            onRenderProcessGone={handleFailure}
            onContentProcessDidTerminate={handleFailure}
        />
    );
};

export default CheckoutWebView;
