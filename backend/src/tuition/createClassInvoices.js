import { getToday } from '@madang/domain/dates';
import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { createClassInvoicesSchema } from '@madang/domain/tuition/schemas';

import { readEnrolledStudents } from '../classes/seats.js';
import { commitAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { requireAcademyDocument } from '../core/documents.js';
import { issueInvoices } from './issueInvoices.js';

export const createClassInvoices = defineCallable({
    access: OPERATOR_ROLES,
    schema: createClassInvoicesSchema,
    handle: async ({ academyId, charge: { id, classId, ...fields } }, context) => {
        const scope = { ...context, academyId };
        const { program } = await requireAcademyDocument(scope, 'classSessions', classId);
        const students = await readEnrolledStudents(scope, classId, getToday(scope.clock));
        const charges = students.map((student) => ({
            ...fields,
            id: `${student.id}_${id}`,
            student,
            programs: [program],
        }));

        await commitAuditLog(scope, 'createClassInvoices', {
            classId,
            amountKrw: fields.amountKrw,
        });
        return issueInvoices(scope, charges);
    },
});
