import { HttpsError } from 'firebase-functions/https';

export const assertProgramOffered = (academy, program) => {
    if (!academy.programs.includes(program)) {
        throw new HttpsError(
            'invalid-argument',
            `academyId=${academy.id} does not offer program=${program}`,
            { errorCode: 'unknownProgram' },
        );
    }
};
