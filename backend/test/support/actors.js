/** The kinds of caller in the permission tables, and the groups that the tables allow. */
import { createTestAcademy, createUser } from './academy.js';
import { db } from './backend.js';

export const OPERATOR = ['operator'];
export const STAFF = ['instructor', ...OPERATOR];
export const STAFF_AND_PARENT = ['parent', ...STAFF];
export const MEMBERS = ['otherFamily', ...STAFF_AND_PARENT];
export const SIGNED_IN = ['noMembership', 'otherAcademy', 'removedMember', ...MEMBERS];
export const EVERYONE = ['signedOut', ...SIGNED_IN];

/** Returns the user for each name in `EVERYONE`. No operator is the last of their academy. */
export const createActors = async (academy) => {
    const otherAcademy = await createTestAcademy();
    const removedMember = await academy.addMember({ role: 'operator' });
    await db.doc(`members/${removedMember.id}`).delete();
    return {
        signedOut: null,
        noMembership: createUser(),
        otherAcademy: await otherAcademy.addMember({ role: 'operator' }),
        removedMember,
        otherFamily: await academy.addMember({ role: 'parent' }),
        parent: academy.parent,
        instructor: academy.instructor,
        operator: await academy.addMember({ role: 'operator' }),
    };
};
