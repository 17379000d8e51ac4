import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { saveBankAccountSchema } from '@madang/domain/tuition/schemas';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { runAcademyTransaction } from '../core/transactions.js';

export const saveBankAccount = defineCallable({
    access: OPERATOR_ROLES,
    schema: saveBankAccountSchema,
    handle: ({ academyId, bankAccount }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            scope.transaction.update(scope.db.doc(`academies/${academyId}`), { bankAccount });
            writeAuditLog(scope, 'saveBankAccount', {});
        }),
});
