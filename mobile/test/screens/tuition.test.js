import { addDays, MINUTE_MS, toInstant, toMonth } from '@madang/domain/dates';
import { createFormatters } from '@madang/domain/formatters';
import { buildInvoice, buildTuitionPlan } from '@madang/domain/test/builders';
import { getMonthlyInvoiceId } from '@madang/domain/tuition/billing';

import { createTestAcademy, TODAY } from '../support/academy';
import { interceptRequest } from '../support/interceptRequest';
import { openScreen } from '../support/phone';

const MONTH = toMonth(TODAY);

const createAcademyWithInvoice = async (invoiceFields, academyFields) => {
    const academy = await createTestAcademy(academyFields);
    const student = await academy.addStudent();
    await academy.addDocument(
        'invoices',
        buildInvoice({ student, dueDate: TODAY, ...invoiceFields }),
    );
    return { academy, student };
};

const openTuition = (academy, ...controlNames) =>
    openScreen(academy.operator, 'Manage', 'Tuition', ...controlNames);

test('updates the collected total when a payment is recorded', async () => {
    const { academy } = await createAcademyWithInvoice();
    const phone = await openTuition(academy);
    await phone.expectText('Outstanding ₩150,000');

    await phone.pressControls('Doyun Kim', 'Record payment', 'Transfer', 'Mark as paid', 'Go back');

    await phone.expectText('Outstanding ₩0');
    await phone.expectLabel(`${createFormatters('en').formatMonth(MONTH)} ₩150,000`);
});

test('counts earlier months’ arrears alike on Staff home and in the list', async () => {
    const { academy, student } = await createAcademyWithInvoice();
    await academy.addDocument('invoices', buildInvoice({ student, dueDate: addDays(TODAY, -70) }));

    const phone = await openScreen(academy.operator, 'Home', 'Unpaid invoices 2');

    await phone.expectText('Unpaid 2');
    await phone.expectText('From earlier months');
});

test('bills one program with a changed amount', async () => {
    const academy = await createTestAcademy();
    for (const [name, program] of [
        ['Ara', 'Piano'],
        ['Bom', 'Art'],
    ]) {
        const { student } = await academy.addClassWithStudents([name], { program });
        await academy.addDocument('tuitionPlans', buildTuitionPlan({ student }));
    }
    const phone = await openTuition(academy, 'Bill this month', 'Piano', 'Ara');

    await phone.fillFields({ Amount: '90,000' });
    await phone.pressControls('Done', 'Create 1 invoice');

    await academy.expectDocuments('invoices', [
        { studentName: 'Ara', amountKrw: 90_000, billingMonth: MONTH },
    ]);
});

test('includes a skipped student once their fee is set in the preview', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent();
    const phone = await openTuition(academy, 'Bill this month', 'Set a monthly fee');

    await phone.fillFields({
        'Monthly fee': '150000',
        'Discount name': 'Sibling',
        Discount: '10,000',
    });
    await phone.pressControls('Save');

    await phone.expectText('₩140,000');
});

test('starts a new student’s plan from the fee of their classmates', async () => {
    const academy = await createTestAcademy();
    const { student } = await academy.addClassWithStudents(['Ara', 'Bom']);
    await academy.addDocument(
        'tuitionPlans',
        buildTuitionPlan({ student, monthlyFeeKrw: 170_000 }),
    );

    const phone = await openTuition(academy, 'Bill this month', 'Set a monthly fee');

    expect(await phone.findByLabelText('Monthly fee')).toHaveDisplayValue('170,000');
});

test('offers the next month when this one is billed', async () => {
    const academy = await createTestAcademy();
    const student = await academy.addStudent();
    await academy.addDocument('tuitionPlans', buildTuitionPlan({ student }));
    await academy.addDocument(
        'invoices',
        buildInvoice({ id: getMonthlyInvoiceId(student.id, MONTH), student, dueDate: TODAY }),
    );

    const phone = await openTuition(academy, 'Bill this month', /^Go on to /);

    await phone.expectText('Create 1 invoice');
});

test('charges a whole class', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['Ara', 'Bom']);
    const phone = await openTuition(academy, 'New invoice', 'A whole class', /^Class, /, 'Piano A');

    await phone.fillFields({ Amount: '30000', Memo: 'Recital' });
    await phone.pressControls('Send invoice');

    await academy.expectDocuments('invoices', [{ memo: 'Recital' }, { memo: 'Recital' }]);
});

test('clears a due refund from Staff home', async () => {
    const { academy } = await createAcademyWithInvoice({ status: 'paid', refundDueKrw: 150_000 });
    const phone = await openScreen(academy.operator, 'Home', 'A refund is due', 'Record refund');

    await phone.fillFields({ Reason: 'Paid twice' });
    await phone.pressControls('Record refund');

    await academy.expectDocuments('invoices', [{ refundDueKrw: 0, refundedKrw: 0 }]);
});

test('leaves an invoice payable when the checkout is closed', async () => {
    const { academy } = await createAcademyWithInvoice();

    const phone = await openScreen(academy.parent, 'Today', 'Pay', 'Close checkout');

    await phone.expectText('₩150,000 to pay');
});

test('shows "Check with the academy" for a payment pending over 30 minutes', async () => {
    const { academy } = await createAcademyWithInvoice({
        status: 'pending',
        pendingSince: toInstant(Date.now() - 31 * MINUTE_MS),
    });

    const phone = await openScreen(academy.parent, 'Tuition');

    await phone.expectText(/Check with the academy$/);
});

test('shows the bank account in place of Pay when no provider is configured', async () => {
    const { academy } = await createAcademyWithInvoice(
        {},
        { bankAccount: { bankName: 'KB', accountNumber: '123-45-6789', holderName: 'Minji Kang' } },
    );
    interceptRequest('getPaymentOptions', async () =>
        Response.json({ result: { canPayOnline: false } }),
    );

    const phone = await openScreen(academy.parent, 'Today', 'How to pay');

    await phone.expectText('123-45-6789');
    await phone.expectNoText('Pay');
});

test('shares a receipt with its number, academy, child, program, period, amount and method', async () => {
    const { academy } = await createAcademyWithInvoice({
        status: 'paid',
        billingMonth: '2027-03',
        paidAt: '2027-03-09T06:12:00.000Z',
    });

    const phone = await openScreen(academy.parent, 'Tuition', 'Doyun Kim', 'Share receipt');

    expect(phone.device.shareText.mock.lastCall[0].split('\n')).toEqual([
        'Receipt',
        'Receipt no.: 2027-000001',
        'Academy: Hanbit Academy',
        'Student: Doyun Kim',
        'Program: Piano',
        'Period: March 2027',
        'Amount: ₩150,000',
        'Method: Cash',
        'Paid on: Mar 9 15:12',
    ]);
});
