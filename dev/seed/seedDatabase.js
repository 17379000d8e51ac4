import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import pick from 'lodash/pick.js';

import { createAdminApp } from '../emulators/admin.js';
import { createDevFunctions } from '../emulators/createDevFunctions.js';
import { generateAcademy } from './generateAcademy.js';
import { JOIN_CODE, LOGINS, PASSWORD } from './logins.js';
import { storeCollections } from './storeCollections.js';

const getOperator = (authUserId) => ({
    authUserId,
    ...pick(LOGINS[authUserId], ['name', 'phone']),
});

const ACADEMIES = [
    {
        academyId: 'hanbit',
        name: '한빛 예체능 학원',
        joinCode: JOIN_CODE,
        operator: getOperator('operator'),
        instructorId: 'instructor',
        studentCount: 60,
        randomSeed: 20_270_109,
    },
    {
        academyId: 'pureun',
        name: '푸른 어린이 스포츠',
        joinCode: 'EF34GH',
        operator: getOperator('secondOperator'),
        studentCount: 16,
        randomSeed: 19_450_815,
    },
];

/** Stores the sample academies and the test logins, unless an earlier start already did. */
export const seedDatabase = async () => {
    const app = createAdminApp();
    const auth = getAuth(app);
    const { users } = await auth.getUsers(Object.keys(LOGINS).map((uid) => ({ uid })));
    if (users.length > 0) {
        return;
    }

    for (const options of ACADEMIES) {
        await storeCollections(
            getFirestore(app),
            generateAcademy({
                ...options,
                parentId: 'parent',
                historyMonthCount: 2,
                nowMs: Date.now(),
            }),
        );
    }
    await createDevFunctions().detectAbsencePatterns.run();
    for (const [uid, { email }] of Object.entries(LOGINS)) {
        await auth.createUser({ uid, email, password: PASSWORD });
    }
};
