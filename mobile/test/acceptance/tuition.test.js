import { buildInvoice } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy';
import { openScreen } from '../support/phone';

const openCheckout = async () => {
    const academy = await createTestAcademy();
    await academy.addDocument(
        'invoices',
        buildInvoice({ student: await academy.addStudent(), amountKrw: 150_000 }),
    );
    return openScreen(academy.parent, 'Tuition', 'Pay');
};

test('check 7: a completed payment is pending, then paid once the server confirms it', async () => {
    const phone = await openCheckout();

    await phone.pressControls('Sandbox: confirmLate');

    await phone.expectText('Payment pending');
    await phone.expectText('₩150,000 paid');
});

test('check 8: a declined payment shows as failed, and can be paid again', async () => {
    const phone = await openCheckout();

    await phone.pressControls('Sandbox: decline');
    await phone.expectText('Payment failed');
    await phone.pressControls('Pay again', 'Sandbox: approve');

    await phone.expectText('₩150,000 paid');
});
