import { createAdminApp } from '@madang/dev/emulators/admin';
import { generateAcademy } from '@madang/dev/seed/generateAcademy';
import { LOGINS, PASSWORD } from '@madang/dev/seed/logins';
import { storeCollections } from '@madang/dev/seed/storeCollections';
import { generateId } from '@madang/domain/ids';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const ACCOUNT_NAMES = ['operator', 'instructor', 'parent', 'nonMember'];

/** Stores a new academy like the seed's, after `prepareData` has changed its collections. */
export const createSampleAcademy = async (prepareData = (collections) => collections) => {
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

    const collections = prepareData(
        generateAcademy({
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
        }),
    );
    await storeCollections(getFirestore(app), collections);
    return { joinCode, logins, collections };
};
