import { bindCallable } from './firebase';
import { describeDocument, describeFetch } from './queries';

export const queryAcademy = (academyId) =>
    describeDocument('academies', academyId, { cacheName: `${academyId}/academy` });

const getAcademyByJoinCode = bindCallable('getAcademyByJoinCode');

export const queryAcademyByJoinCode = (joinCode) =>
    describeFetch(['academyByJoinCode', joinCode], (firebase) =>
        getAcademyByJoinCode(firebase, { joinCode }),
    );

export const saveBankAccount = bindCallable('saveBankAccount');
