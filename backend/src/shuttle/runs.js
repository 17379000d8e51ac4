import { HttpsError } from 'firebase-functions/https';

export const assertRunning = (run) => {
    if (run.status !== 'running') {
        throw new HttpsError('failed-precondition', `runId=${run.id} has status=${run.status}`, {
            errorCode: 'runEnded',
        });
    }
};

export const assertAttendant = (run, member) => {
    if (run.attendantId !== member.authUserId) {
        throw new HttpsError(
            'permission-denied',
            `memberId=${member.id} is not the attendant of runId=${run.id}`,
            { errorCode: 'notAttendant' },
        );
    }
};
