import { isInvoicePayable } from '@madang/domain/tuition/invoices';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { ActionBar, Button, Footer, LiveContent, Row, Screen } from '../../../components';
import { queryInvoice, queryPaymentOptions, startPayment } from '../../../src/api/tuition';
import { useAction } from '../../../src/hooks/useAction';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import ShareReceiptButton from '../../tuition/ShareReceiptButton';
import Checkout from './Checkout';
import PaymentResult from './PaymentResult';

const PaymentFlow = ({ invoice, options: { canPayOnline }, startsCheckout }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const [checkout, setCheckout] = useState(null);
    const action = useAction(startPayment, { onSuccess: setCheckout });
    const canPay = canPayOnline && isInvoicePayable(invoice);

    const openCheckout = () => action.run({ invoiceId: invoice.id });
    const openRequestedCheckout = useEffectEvent(() => startsCheckout && canPay && openCheckout());
    useEffect(() => {
        openRequestedCheckout();
    }, []);

    if (checkout) {
        return <Checkout checkout={checkout} onClose={() => setCheckout(null)} />;
    }
    return (
        <>
            <PaymentResult invoice={invoice} canPayOnline={canPayOnline} />
            <Footer>
                {canPay ? (
                    <ActionBar
                        action={action}
                        label={t(invoice.status === 'failed' ? 'payment.payAgain' : 'payment.pay')}
                        onPress={openCheckout}
                    />
                ) : (
                    <Row>
                        {invoice.status === 'paid' && <ShareReceiptButton invoice={invoice} />}
                        <Button isFlexible label={t('common.done')} onPress={navigation.goBack} />
                    </Row>
                )}
            </Footer>
        </>
    );
};

const PaymentScreen = ({ route }) => {
    const { t } = useText();
    const { invoiceId, startsCheckout } = route.params;
    const subscription = useSubscription({
        invoice: queryInvoice(invoiceId),
        options: queryPaymentOptions(),
    });
    return (
        <Screen title={t('payment.title')}>
            <LiveContent subscription={subscription} recordName="invoice">
                {(data) => <PaymentFlow {...data} startsCheckout={startsCheckout} />}
            </LiveContent>
        </Screen>
    );
};

export default PaymentScreen;
