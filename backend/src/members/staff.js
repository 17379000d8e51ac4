import { getMemberId, isOperator, isStaff } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';

import { readAcademyCollection, requireAcademyDocument } from '../core/documents.js';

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

export const readOperators = (scope) =>
    readAcademyCollection(scope, 'members', ['role', '==', 'operator']);

/** Returns another operator of the member's academy, preferably one who is not being erased. */
export const findSuccessor = async (scope, member) => {
    const operators = await readOperators({ ...scope, academyId: member.academyId });
    const otherOperators = operators.filter(({ id }) => id !== member.id);
    return (
        otherOperators.find(({ deletionRequestedAt }) => deletionRequestedAt === null) ??
        otherOperators[0]
    );
};

/** An operator whose account is about to be erased does not count as another operator. */
export const isLastOperator = async (scope, member) => {
    if (!isOperator(member)) {
        return false;
    }
    const successor = await findSuccessor(scope, member);
    return successor === undefined || successor.deletionRequestedAt !== null;
};
