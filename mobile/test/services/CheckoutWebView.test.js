import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import CheckoutWebView from '../../src/services/CheckoutWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));
jest.useFakeTimers();

const PAGE_URL = 'https://checkout.example/return';
const APP_URL = 'card://pay';

const onPageLoad = jest.fn();
const onError = jest.fn();
const goBack = jest.fn();
let webViewProps;

beforeEach(() => {
    jest.clearAllMocks();
    render(
        <CheckoutWebView
            url="https://checkout.example/"
            onPageLoad={onPageLoad}
            onError={onError}
        />,
    );
    [webViewProps] = WebView.mock.lastCall;
    webViewProps.ref.current = { goBack };
});

const emitEvents = (eventNames, url) => {
    eventNames.forEach((eventName) =>
        webViewProps[eventName]({ nativeEvent: { url }, preventDefault: jest.fn() }),
    );
    jest.runOnlyPendingTimers();
};

test('calls onPageLoad with the URL of a loaded page', () => {
    emitEvents(['onLoad'], PAGE_URL);

    expect(onPageLoad.mock.calls).toEqual([[PAGE_URL]]);
});

test('does not call onPageLoad when an error follows the load event', () => {
    emitEvents(['onLoad', 'onError'], PAGE_URL);

    expect(onPageLoad).not.toHaveBeenCalled();
});

test.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'reports %s as an error',
    (eventName) => {
        emitEvents([eventName], PAGE_URL);

        expect(onError).toHaveBeenCalledTimes(1);
    },
);

test.each([
    { url: PAGE_URL, shouldLoad: true },
    { url: 'about:blank', shouldLoad: true },
    { url: APP_URL, shouldLoad: false },
])('answers shouldLoad=$shouldLoad for $url', ({ url, shouldLoad }) => {
    expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(shouldLoad);
});

test('passes an app URL to the system', () => {
    webViewProps.onShouldStartLoadWithRequest({ url: APP_URL });

    expect(Linking.openURL).toHaveBeenCalledWith(APP_URL);
});

test('goes back, with no error, after Android navigates to an app URL', () => {
    emitEvents(['onLoad', 'onError'], APP_URL);

    expect(goBack).toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
});
