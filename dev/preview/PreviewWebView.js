import { useEffect, useRef } from 'react';

/** A frame's URL cannot be read across origins, so the sandbox announces the page it opens next. */
const PreviewWebView = ({ url, onPageLoad }) => {
    const frameRef = useRef(null);
    const pageUrl = useRef(url);

    useEffect(() => {
        const recordNextUrl = ({ source, data }) => {
            if (source === frameRef.current.contentWindow) {
                pageUrl.current = data.nextUrl;
            }
        };
        window.addEventListener('message', recordNextUrl);
        return () => window.removeEventListener('message', recordNextUrl);
    }, []);

    return (
        <iframe
            ref={frameRef}
            title="Checkout"
            src={url}
            onLoad={() => onPageLoad(pageUrl.current)}
        />
    );
};

export default PreviewWebView;
