import { findInstructorConflict } from '@madang/domain/classes/conflicts';
import { canManageClass } from '@madang/domain/classes/permissions';
import { HttpsError } from 'firebase-functions/https';

import { createPermissionError } from '../core/defineCallable.js';

export const assertCanManageClass = (member, classSession) => {
    if (!canManageClass(member, classSession)) {
        throw createPermissionError(
            `memberId=${member.id} is not the instructor of classId=${classSession.id}`,
        );
    }
};

export const assertNoInstructorConflict = (candidate, classSessions) => {
    const conflict = findInstructorConflict(candidate, classSessions);
    if (conflict) {
        const { id, title, weekday, start, end } = conflict;
        throw new HttpsError(
            'failed-precondition',
            `classId=${candidate.id} overlaps classId=${id} on weekday=${weekday}`,
            { errorCode: 'classConflict', title, weekday, start, end },
        );
    }
};
