import { generateId } from '@madang/domain/ids';

import { requireAcademyDocument } from '../core/documents.js';
import { notifyGuardians } from '../notifications/recipients.js';

/** Sends the notification `type` about the make-up `row` to its student's guardians. */
export const notifyMakeUp = async (context, type, row) => {
    const { academyId, studentId, classTitle, date, start } = row;
    const student = await requireAcademyDocument({ ...context, academyId }, 'students', studentId);
    await notifyGuardians(context, student, {
        key: generateId(),
        type,
        values: { classTitle, date, start },
        target: { type: 'schedule', id: date },
    });
};
