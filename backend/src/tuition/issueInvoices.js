import { getCurrentInstant, getToday } from '@madang/domain/dates';
import { listStudentPrograms } from '@madang/domain/students/enrollments';
import { createUnpaidInvoice } from '@madang/domain/tuition/invoices';
import chunk from 'lodash/chunk.js';
import differenceBy from 'lodash/differenceBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';

import { createMissingDocuments } from '../core/bulkWrites.js';
import { findAcademyDocuments } from '../core/documents.js';
import { addressToGuardians } from '../notifications/recipients.js';
import { sendNotifications } from '../notifications/sendNotifications.js';

const BATCH_SIZE = 200;

/** Returns an invoice for each of `charges`: `{ student, id, amountKrw, dueDate }` and overrides. */
export const buildInvoices = async (scope, charges) => {
    const { clock } = scope;
    const classIds = charges.flatMap(({ student }) => student.classIds);
    const classSessions = [
        ...(await findAcademyDocuments(scope, 'classSessions', classIds)).values(),
    ];
    return charges.map((charge) =>
        createUnpaidInvoice({
            programs: listStudentPrograms(charge.student, classSessions, getToday(clock)),
            createdAt: getCurrentInstant(clock),
            ...charge,
        }),
    );
};

export const buildInvoiceMessage = (student, { id, amountKrw, dueDate }) =>
    addressToGuardians(student, {
        key: `invoice_${id}`,
        type: 'invoiceCreated',
        values: { amountKrw, dueDate },
        target: { type: 'invoice', id },
    });

const readUnpaidInvoices = async (scope, invoices) => {
    const invoicesById = await findAcademyDocuments(scope, 'invoices', map(invoices, 'id'));
    return [...invoicesById.values()].filter(({ status }) => status === 'unpaid');
};

/**
 * Creates the invoices of `charges` that do not exist yet, and notifies their guardians. It also
 * sends the notifications that an interrupted call left out.
 */
export const issueInvoices = async (scope, charges) => {
    const chargesById = keyBy(charges, 'id');
    let createdCount = 0;
    for (const invoices of chunk(await buildInvoices(scope, charges), BATCH_SIZE)) {
        const createdInvoices = await createMissingDocuments(scope.db, 'invoices', invoices);
        const earlierInvoices = await readUnpaidInvoices(
            scope,
            differenceBy(invoices, createdInvoices, 'id'),
        );
        const messages = [...createdInvoices, ...earlierInvoices].map((invoice) =>
            buildInvoiceMessage(chargesById[invoice.id].student, invoice),
        );
        await sendNotifications(scope, scope.academyId, messages);
        createdCount += createdInvoices.length;
    }
    return { createdCount };
};
