import { getMemberId, isStaff } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';

import { queryAcademyDocuments, readDocuments, requireAcademyDocument } from '../core/documents.js';

export const requireStaffMember = async (scope, authUserId) => {
    const memberId = getMemberId(scope.academyId, authUserId);
    const member = await requireAcademyDocument(scope, 'members', memberId);
    if (!isStaff(member)) {
        throw new HttpsError('invalid-argument', `memberId=${memberId} has role=${member.role}`, {
            errorCode: 'notStaff',
        });
    }
    return member;
};

export const readOperators = ({ db, transaction, academyId }) =>
    readDocuments(
        queryAcademyDocuments(db, 'members', academyId).where('role', '==', 'operator'),
        transaction,
    );
