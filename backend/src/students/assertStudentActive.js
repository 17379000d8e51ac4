import { HttpsError } from 'firebase-functions/https';

export const assertStudentActive = ({ id, name, status }) => {
    if (status !== 'active') {
        throw new HttpsError('failed-precondition', `studentId=${id} has status=${status}`, {
            errorCode: 'studentWithdrawn',
            name,
        });
    }
};
