/** Gives a person every kind of record, through the functions that copy their details. */
import { MINUTE_MS } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import {
    buildAbsenceReport,
    buildAnnouncement,
    buildApplicationForm,
    buildClassSession,
    buildProgressNote,
    buildShuttleRoute,
    TUESDAY,
} from '@madang/domain/test/builders';
import uniqueId from 'lodash/uniqueId.js';

import { auth, readDocument } from '../support/backend.js';

/** Each detail is unique in the project, so a scan finds only this person's copies. */
const createPerson = async () => {
    const suffix = generateId().toLowerCase();
    const details = {
        name: `Adult${suffix}`,
        phone: `0109${uniqueId().padStart(7, '0')}`,
        email: `${suffix}@example.com`,
    };
    const { uid } = await auth.createUser({ email: details.email });
    return { authUserId: uid, details };
};

const redeemInvite = (academy, person, { inviteCode }) =>
    academy.callAs(person, 'redeemInvite', { inviteCode, ...person.details });

const storeAuthoredDocument = async (academy, collection, trigger, fields) =>
    academy.deliverChange(trigger, { after: await academy.addDocument(collection, fields) });

const recordRide = async (academy, attendant, { studentId, driverName }) => {
    const { id: routeId } = await academy.addDocument('shuttleRoutes', buildShuttleRoute());
    const runId = generateId();
    const run = { id: runId, routeId, direction: 'toHome', studentIds: [studentId], driverName };
    await academy.callAs(attendant, 'startShuttleRun', run);
    const before = await readDocument('rideEvents', `${runId}_${studentId}`);
    const after = { ...before, state: 'absent', previousState: 'waiting' };
    await academy.addDocument('rideEvents', after);
    await academy.deliverChange('notifyRideChange', { before, after });
    await academy.callAs(attendant, 'endShuttleRun', { runId, isVehicleEmpty: true });
};

const recordAbsences = async (academy, { studentId, classId }) => {
    const marks = ['2027-02-23', '2027-03-02', TUESDAY].map((date) => ({
        classId,
        date,
        studentId,
        kind: 'walkIn',
        state: 'absent',
        markedAt: `${date}T06:00:00.000Z`,
    }));
    await academy.callAsOperator('saveAttendanceMarks', { marks });
    academy.clock.advanceTime(MINUTE_MS);
    await academy.functions.notifyAttendanceChanges.run();
    await academy.functions.detectAbsencePatterns.run();
};

const recordTuition = async ({ callAsOperator }, { studentId, typedText }) => {
    const invoiceId = generateId();
    const plan = { monthlyFeeKrw: 150_000, billingDay: 25, discountName: typedText };
    const charge = { amountKrw: 30_000, dueDate: TUESDAY, memo: typedText };
    await callAsOperator('saveTuitionPlan', { studentId, plan });
    await callAsOperator('createInvoice', { invoice: { ...charge, id: invoiceId, studentId } });
    await callAsOperator('remindUnpaid');
    await callAsOperator('recordManualPayment', { invoiceId, method: 'cash' });
    await callAsOperator('recordRefund', {
        id: generateId(),
        invoiceId,
        amountKrw: 1000,
        reason: typedText,
    });
};

/** Returns the parent, with their `details`, their child's `childName` and `studentId`. */
export const createFamilyHistory = async (academy) => {
    const parent = await createPerson();
    const { name: parentName, phone: parentPhone } = parent.details;
    const childName = `Child${generateId()}`;
    const pickupAddress = `Street${generateId()}`;
    const { id: classId } = await academy.addClassSession();
    const application = buildApplicationForm({
        childName,
        parentName,
        parentPhone,
        pickupAddress,
        needsShuttle: true,
    });
    const submitApplication = async (user) => {
        const input = { id: generateId(), joinCode: academy.joinCode, hasConsent: true };
        await academy.callAs(user, 'submitApplication', { ...input, application });
        return { applicationId: input.id, hasContacted: true };
    };

    const approval = await academy.callAsOperator('approveApplication', {
        ...(await submitApplication(null)),
        classIds: [classId],
    });
    const { studentId } = approval;
    await redeemInvite(academy, parent, approval);
    await academy.callAsOperator('rejectApplication', {
        ...(await submitApplication(parent)),
        rejectReason: childName,
    });
    const invite = { role: 'parent', studentIds: [studentId], recipientName: parentName };
    await academy.callAsOperator('createInvite', invite);

    await recordAbsences(academy, { studentId, classId });
    await recordRide(academy, academy.instructor, { studentId });
    await recordTuition(academy, { studentId, typedText: childName });
    const report = buildAbsenceReport({
        studentId,
        authorId: parent.authUserId,
        reason: parentPhone,
    });
    const note = buildProgressNote({ studentId, body: childName });
    await storeAuthoredDocument(academy, 'absenceReports', 'syncAbsenceReport', report);
    await storeAuthoredDocument(academy, 'progressNotes', 'syncProgressNote', note);
    await storeAuthoredDocument(academy, 'announcements', 'syncAnnouncement', buildAnnouncement());
    return { ...parent, details: { ...parent.details, pickupAddress }, childName, studentId };
};

/** Returns an instructor who has taught a class, driven a run and written a note. */
export const createStaffHistory = async (academy) => {
    const instructor = await createPerson();
    const { authUserId, details } = instructor;
    const { id: studentId } = await academy.addStudent();
    const classSession = buildClassSession({ instructorId: authUserId });
    const invite = { role: 'instructor', recipientName: details.name };

    await academy.callAsOperator('createInvite', invite);
    await redeemInvite(academy, instructor, await academy.callAsOperator('createInvite', invite));
    await academy.callAs(instructor, 'saveClassSessions', { classSessions: [classSession] });
    await recordRide(academy, instructor, { studentId, driverName: details.name });
    const note = buildProgressNote({ studentId, authorId: authUserId, authorName: details.name });
    await storeAuthoredDocument(academy, 'progressNotes', 'syncProgressNote', note);
    return instructor;
};
