import {
    addDays,
    addMonths,
    combineDateAndTime,
    toInstant,
    toKoreaDate,
    toMonth,
} from '@madang/domain/dates';
import { listStudentPrograms } from '@madang/domain/students/enrollments';
import { getDueDate, getMonthlyInvoiceId, getPlanAmountKrw } from '@madang/domain/tuition/billing';
import { createUnpaidInvoice } from '@madang/domain/tuition/invoices';
import { applyPayment } from '@madang/domain/tuition/payments';
import min from 'lodash/min.js';
import range from 'lodash/range.js';

const METHODS = ['online', 'online', 'online', 'transfer', 'card', 'cash'];
const DEBTOR_INDEX = 7;

/** This month is unpaid for the first student and some others. One student also owes last month. */
const isUnpaid = (latePayers, studentIndex, monthOffset) => {
    if (monthOffset < 0) {
        return monthOffset === -1 && studentIndex === DEBTOR_INDEX;
    }
    return studentIndex === 0 || (studentIndex > 1 && latePayers[studentIndex]);
};

export const generateInvoices = ({
    academyId,
    random,
    nowMs,
    today,
    historyMonthCount,
    students,
    tuitionPlans,
    classSessions,
}) => {
    const latePayers = students.map(() => random.drawFraction() < 0.15);
    const receiptCounts = {};

    const payInvoice = (invoice) => {
        const paidDate = addDays(min([invoice.dueDate, today]), -random.drawInteger(0, 3));
        const paidAt = min([combineDateAndTime(paidDate, '11:20'), toInstant(nowMs)]);
        const year = toKoreaDate(paidAt).slice(0, 4);
        receiptCounts[year] = (receiptCounts[year] ?? 0) + 1;
        const receiptNumber = `${year}-${String(receiptCounts[year]).padStart(6, '0')}`;
        return {
            ...invoice,
            ...applyPayment({ method: random.drawItem(METHODS), paidAt }),
            receiptNumber,
        };
    };

    const generateInvoice = (monthOffset, student, index) => {
        const billingMonth = addMonths(toMonth(today), monthOffset);
        const invoice = createUnpaidInvoice({
            id: getMonthlyInvoiceId(student.id, billingMonth),
            student,
            kind: 'monthly',
            programs: listStudentPrograms(student, classSessions, today),
            amountKrw: getPlanAmountKrw(tuitionPlans[index]),
            dueDate: getDueDate(billingMonth, tuitionPlans[index].billingDay),
            createdAt: combineDateAndTime(`${billingMonth}-01`, '00:00'),
        });
        return isUnpaid(latePayers, index, monthOffset) ? invoice : payInvoice(invoice);
    };

    const invoices = range(-historyMonthCount, 1).flatMap((monthOffset) =>
        students.map((student, index) => generateInvoice(monthOffset, student, index)),
    );
    const receiptCounters = Object.entries(receiptCounts).map(([year, receiptCount]) => ({
        id: `${academyId}_${year}`,
        academyId,
        receiptCount,
    }));
    return { invoices, receiptCounters };
};
