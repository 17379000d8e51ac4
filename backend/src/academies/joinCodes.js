import { JOIN_CODE_LENGTH } from '@madang/domain/fields';
import { HttpsError } from 'firebase-functions/https';

import { generateCode } from '../core/codes.js';
import { readDocuments } from '../core/documents.js';

const findAcademyByJoinCode = async ({ db, transaction }, joinCode) => {
    const query = db.collection('academies').where('joinCode', '==', joinCode).limit(1);
    const [academy] = await readDocuments(query, transaction);
    return academy;
};

export const requireAcademyByJoinCode = async (scope, joinCode) => {
    const academy = await findAcademyByJoinCode(scope, joinCode);
    if (!academy) {
        throw new HttpsError('not-found', `No academy has joinCode=${joinCode}`, {
            errorCode: 'unknownJoinCode',
        });
    }
    return academy;
};

export const generateUnusedJoinCode = async (scope) => {
    const joinCode = generateCode(JOIN_CODE_LENGTH);
    const existingAcademy = await findAcademyByJoinCode(scope, joinCode);
    return existingAcademy ? generateUnusedJoinCode(scope) : joinCode;
};
