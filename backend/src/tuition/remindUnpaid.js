import { getToday } from '@madang/domain/dates';
import { academyInputSchema } from '@madang/domain/fields';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { PAYABLE_STATUSES } from '@madang/domain/tuition/invoices';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { defineCallable } from '../core/defineCallable.js';
import { findAcademyDocuments, readAcademyCollection } from '../core/documents.js';
import { sendNotifications } from '../notifications/sendNotifications.js';

/** Sends each guardian one reminder for all their children. The key limits it to one a day. */
export const remindUnpaid = defineCallable({
    access: OPERATOR_ROLES,
    schema: academyInputSchema,
    handle: async ({ academyId }, context) => {
        const scope = { ...context, academyId };
        const invoices = await readAcademyCollection(scope, 'invoices', [
            'status',
            'in',
            PAYABLE_STATUSES,
        ]);
        const studentsById = await findAcademyDocuments(
            scope,
            'students',
            map(invoices, 'studentId').filter(Boolean),
        );
        const debts = invoices.flatMap((invoice) =>
            map(studentsById.get(invoice.studentId)?.guardianIds, (guardianId) => ({
                ...invoice,
                guardianId,
            })),
        );

        const messages = map(groupBy(debts, 'guardianId'), (guardianDebts, guardianId) => ({
            key: `reminder_${getToday(context.clock)}`,
            recipientIds: [guardianId],
            type: 'tuitionReminder',
            values: {
                names: uniq(map(guardianDebts, 'studentName')).sort().join(', '),
                amountKrw: sumBy(guardianDebts, 'amountKrw'),
            },
            target: { type: 'tuition', id: null },
            subjectIds: uniq(map(guardianDebts, 'studentId')),
        }));
        const notifications = await sendNotifications(context, academyId, messages);
        return { notifiedCount: notifications.length };
    },
});
