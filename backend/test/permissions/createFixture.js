import {
    buildAnnouncement,
    buildApplication,
    buildAttendanceRow,
    buildCancellation,
    buildInvite,
    buildShuttleRoute,
} from '@madang/domain/test/builders';
import mapValues from 'lodash/mapValues.js';

import { createTestAcademy } from '../support/academy.js';
import { createActors } from '../support/actors.js';

/** Returns an academy, its `actors`, and the `ids` of records on which each callable can succeed. */
export const createFixture = async (academyFields) => {
    const paymentProvider = { createCheckout: async () => ({ url: 'https://checkout.example' }) };
    const academy = await createTestAcademy({ paymentProvider }, academyFields);
    const { addDocument, addInvoice } = academy;
    const actors = await createActors(academy);
    const classSession = await academy.addClassSession();
    const student = await academy.addStudent({
        classIds: [classSession.id],
        guardianIds: [actors.parent.authUserId, actors.removedMember.authUserId],
    });
    const route = await addDocument('shuttleRoutes', buildShuttleRoute());
    const addRow = (fields) =>
        addDocument('attendance', buildAttendanceRow({ student, ...fields }));
    await addRow({ classSession, state: 'excused' });

    const records = {
        announcementId: await addDocument('announcements', buildAnnouncement()),
        applicationId: await addDocument('applications', buildApplication({ status: 'contacted' })),
        bookingId: await addRow({ makeUpForId: 'earlierAbsence' }),
        cancellationId: await addDocument(
            'classCancellations',
            buildCancellation({ classId: classSession.id }),
        ),
        classId: classSession,
        emptyClassId: await academy.addClassSession({ weekday: 4 }),
        inviteId: await addDocument('invites', buildInvite()),
        invoiceId: await addInvoice({ student }),
        paidInvoiceId: await addInvoice({ status: 'paid' }),
        pendingInvoiceId: await addInvoice({ status: 'pending', pendingSince: academy.createdAt }),
        routeId: route,
        runId: await academy.addShuttleRun({ route }),
        studentId: student,
    };
    const ids = {
        ...mapValues(records, 'id'),
        guardianId: academy.parent.authUserId,
        instructorId: academy.instructor.authUserId,
        operatorId: academy.operator.authUserId,
        stopId: route.stops[0].id,
    };
    const codes = { joinCode: academy.joinCode, inviteCode: records.inviteId.inviteCode };
    return { academy, actors, ids, codes };
};
