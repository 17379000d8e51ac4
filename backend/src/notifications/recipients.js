import map from 'lodash/map.js';

import { readOperators } from '../members/staff.js';
import { sendNotifications } from './sendNotifications.js';

/** Returns `message` addressed to the guardians of `student`, with the child's `name` as a value. */
export const addressToGuardians = (student, { subjectIds = [], values, ...message }) => ({
    ...message,
    recipientIds: student.guardianIds,
    subjectIds: [student.id, ...subjectIds],
    values: { ...values, name: student.name },
});

export const notifyGuardians = (context, student, message) =>
    sendNotifications(context, student.academyId, [addressToGuardians(student, message)]);

export const notifyOperators = async (context, academyId, message) => {
    const operators = await readOperators({ db: context.db, academyId });
    await sendNotifications(context, academyId, [
        { ...message, recipientIds: map(operators, 'authUserId') },
    ]);
};
