import { findAcademyDocument } from '../core/documents.js';
import { addressToGuardians } from '../notifications/recipients.js';
import { defineInboxSync } from './defineInboxSync.js';

export const syncProgressNote = defineInboxSync({
    collection: 'progressNotes',
    buildMessages: async ({ studentId, body, milestone }, scope) => {
        const student = await findAcademyDocument(scope, 'students', studentId);
        if (!student) {
            return [];
        }
        return [
            addressToGuardians(student, {
                type: 'progressNote',
                values: { body, milestone, context: milestone && 'withMilestone' },
                target: { type: 'childProgress', id: studentId },
            }),
        ];
    },
});
