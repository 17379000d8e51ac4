import { requireAcademyDocument } from '../core/documents.js';
import { readMemberships } from '../members/readMemberships.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { getDocumentSubjectId } from '../notifications/subjects.js';
import { queryApplicationStatus } from './applications.js';

const TYPES_BY_STATUS = { approved: 'applicationApproved', rejected: 'applicationRejected' };

/** Notifies an applicant who was signed in. Others follow the status document on their phone. */
export const notifyDecision = async (context, { academyId, applicationId }) => {
    const { db } = context;
    const { applicantId, childName, status } = await requireAcademyDocument(
        { db, academyId },
        'applications',
        applicationId,
    );
    if (applicantId === null) {
        return;
    }
    // An applicant who belongs only to other academies receives it in the inbox of one of those.
    const memberships = await readMemberships(context, applicantId);
    const recipient =
        memberships.find((member) => member.academyId === academyId) ?? memberships[0];
    const [statusDocument] = (await queryApplicationStatus(db, applicationId).get()).docs;
    if (!recipient || !statusDocument) {
        return;
    }

    await sendNotifications(context, recipient.academyId, [
        {
            key: `decision_${applicationId}`,
            recipientIds: [applicantId],
            type: TYPES_BY_STATUS[status],
            values: { name: childName },
            target: { type: 'applicationStatus', id: statusDocument.id },
            subjectIds: [getDocumentSubjectId('applications', applicationId)],
        },
    ]);
};
