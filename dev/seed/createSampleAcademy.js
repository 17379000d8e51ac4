import { generateId } from '@madang/domain/ids';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAdminApp } from '../emulators/admin.js';
import { generateAcademy } from './generateAcademy.js';
import { LOGINS, PASSWORD } from './logins.js';
import { storeCollections } from './storeCollections.js';

const ACCOUNT_NAMES = ['operator', 'instructor', 'parent', 'nonMember'];

/**
 * Generates a new academy like the seed's, with its own logins, and stores the collections that
 * `prepareData` returns. `options` override those passed to `generateAcademy`.
 */
export const createSampleAcademy = async (
    prepareData = (collections) => collections,
    options = {},
) => {
    const app = createAdminApp();
    const academyId = generateId().slice(0, 6).toLowerCase();
    const joinCode = academyId.toUpperCase();
    const logins = {};
    for (const name of ACCOUNT_NAMES) {
        logins[name] = {
            uid: `${academyId}-${name}`,
            email: `${name.toLowerCase()}@${academyId}.test`,
            password: PASSWORD,
        };
        await getAuth(app).createUser(logins[name]);
    }

    const collections = generateAcademy({
        academyId,
        name: '한빛 예체능 학원',
        joinCode,
        operator: {
            authUserId: logins.operator.uid,
            name: LOGINS.operator.name,
            phone: LOGINS.operator.phone,
        },
        instructorId: logins.instructor.uid,
        parentId: logins.parent.uid,
        studentCount: 60,
        historyMonthCount: 1,
        randomSeed: 20_270_109,
        nowMs: Date.now(),
        ...options,
    });
    await storeCollections(getFirestore(app), prepareData(collections));
    return { academyId, joinCode, logins, collections };
};
