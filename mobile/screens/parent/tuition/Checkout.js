import { useState } from 'react';

import { Button, Footer, StateMessage } from '../../../components';
import { useBackButton } from '../../../src/hooks/useBackButton';
import { useRuntime } from '../../../src/hooks/useRuntime';
import { useText } from '../../../src/hooks/useText';

/** The provider's page. It closes once the page at `returnUrl` or `cancelUrl` has loaded. */
const Checkout = ({ checkout: { url, returnUrl, cancelUrl }, onClose }) => {
    const { t } = useText();
    const { WebView } = useRuntime();
    const [hasFailed, setHasFailed] = useState(false);
    useBackButton(onClose);

    const closeOnExit = (pageUrl) => {
        if (pageUrl.startsWith(returnUrl) || pageUrl.startsWith(cancelUrl)) {
            onClose();
        }
    };

    return (
        <>
            {hasFailed ? (
                <StateMessage
                    icon="cloud-alert-outline"
                    tone="warning"
                    title={t('payment.pageFailed')}
                    message={t('common.checkConnection')}
                />
            ) : (
                <WebView url={url} onPageLoad={closeOnExit} onError={() => setHasFailed(true)} />
            )}
            <Footer>
                <Button variant="secondary" label={t('payment.closeCheckout')} onPress={onClose} />
            </Footer>
        </>
    );
};

export default Checkout;
