import { isOperator, OPERATOR_ROLES } from '@madang/domain/members/roles';
import { changeStaffRoleSchema } from '@madang/domain/staff/schemas';

import { writeAuditLog } from '../core/auditLog.js';
import { defineCallable } from '../core/defineCallable.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { requireStaffMember } from '../members/staff.js';
import { revokePrivileges } from './revokePrivileges.js';

export const changeStaffRole = defineCallable({
    access: OPERATOR_ROLES,
    schema: changeStaffRoleSchema,
    handle: ({ academyId, authUserId, role }, context) =>
        runAcademyTransaction(context, academyId, async (scope) => {
            const member = await requireStaffMember(scope, authUserId);
            if (member.role === role) {
                return;
            }
            if (isOperator(member)) {
                await revokePrivileges(scope, member);
            }

            scope.transaction.update(scope.db.doc(`members/${member.id}`), { role });
            writeAuditLog(scope, 'changeStaffRole', { memberId: member.id, role });
        }),
});
