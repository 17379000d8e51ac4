import { getNextDateOnWeekday, getToday } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';

import { addressToGuardians } from '../notifications/recipients.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { readEnrolledStudents } from './seats.js';

export const notifyClassMove = async (context, { id, academyId, title, weekday, start, end }) => {
    const today = getToday(context.clock);
    const students = await readEnrolledStudents({ ...context, academyId }, id, today);
    const messages = students.map((student) =>
        addressToGuardians(student, {
            key: generateId(),
            type: 'classMoved',
            values: { classTitle: title, weekday, start, end },
            target: { type: 'schedule', id: getNextDateOnWeekday(today, weekday) },
        }),
    );
    await sendNotifications(context, academyId, messages);
};
