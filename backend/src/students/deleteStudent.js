import { OPERATOR_ROLES } from '@madang/domain/members/roles';
import { studentInputSchema } from '@madang/domain/students/schemas';

import { defineCallable } from '../core/defineCallable.js';
import { eraseStudent } from '../privacy/eraseStudent.js';

export const deleteStudent = defineCallable({
    access: OPERATOR_ROLES,
    schema: studentInputSchema,
    handle: ({ academyId, studentId }, context) =>
        eraseStudent({ ...context, academyId }, studentId),
});
