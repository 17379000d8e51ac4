import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { studentInputSchema } from '@madang/domain/students/schemas';

import { defineCallable } from '../core/defineCallable.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { applyWithdrawal } from './enrollment.js';

export const withdrawStudent = defineCallable({
    access: OPERATOR_ROLES,
    schema: studentInputSchema,
    handle: ({ academyId, studentId }, context) =>
        runAcademyTransaction(context, academyId, (scope) => applyWithdrawal(scope, studentId)),
});
