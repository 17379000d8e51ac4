import { getCurrentInstant, getToday } from '@madang/domain/dates';
import { listStudentPrograms } from '@madang/domain/students/enrollments';
import { groupGuardiansByFamily } from '@madang/domain/students/guardians';

import { readEnrolledStudents } from '../classes/seats.js';
import { createMissingDocuments } from '../core/bulkWrites.js';
import { readAcademyCollection } from '../core/documents.js';
import { readActiveStudents } from '../students/queries.js';
import { defineInboxSync } from './defineInboxSync.js';

const readAddressedStudents = async (scope, { audience, audienceId }) => {
    const today = getToday(scope.clock);
    if (audience === 'class') {
        return readEnrolledStudents(scope, audienceId, today);
    }
    const students = await readActiveStudents(scope);
    if (audience === 'academy') {
        return students;
    }
    const classSessions = await readAcademyCollection(scope, 'classSessions', [
        'program',
        '==',
        audienceId,
    ]);
    return students.filter(
        (student) => listStudentPrograms(student, classSessions, today).length > 0,
    );
};

/** The receipt lets staff see how many families have read, at the cost of one document. */
const createReceipt = ({ id, academyId }, familyMessages, { db, clock }) =>
    createMissingDocuments(db, 'announcementReceipts', [
        {
            id,
            academyId,
            familyCount: familyMessages.length,
            readFamilyIds: [],
            createdAt: getCurrentInstant(clock),
        },
    ]);

export const syncAnnouncement = defineInboxSync({
    collection: 'announcements',
    beforeSend: createReceipt,
    buildMessages: async (announcement, scope) => {
        const { id, title, body } = announcement;
        const students = await readAddressedStudents(scope, announcement);
        return groupGuardiansByFamily(students).map((guardianIds) => ({
            recipientIds: guardianIds,
            familyId: guardianIds[0],
            type: 'announcement',
            values: { title, body },
            target: { type: 'announcement', id },
            subjectIds: [],
        }));
    },
});
