import { getMemberId } from '@madang/domain/members/roles';

import { findAcademyDocuments, requireAcademyDocument } from '../core/documents.js';
import { notifyOperators } from '../notifications/recipients.js';

/** Tells the operators that the caller redeemed the parent `invite`. */
export const notifyGuardianJoined = async (context, { id, academyId, studentIds }) => {
    const scope = { ...context, academyId };
    const { authUserId } = context.caller;
    const guardian = await requireAcademyDocument(
        scope,
        'members',
        getMemberId(academyId, authUserId),
    );
    const students = [...(await findAcademyDocuments(scope, 'students', studentIds)).values()];

    await notifyOperators(context, academyId, {
        key: `invite_${id}`,
        type: 'guardianJoined',
        values: { guardianName: guardian.name, names: students.map(({ name }) => name).join(', ') },
        target: { type: 'student', id: studentIds[0] },
        subjectIds: [authUserId, ...studentIds],
    });
};
