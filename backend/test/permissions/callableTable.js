import { generateId } from '@madang/domain/ids';
import {
    buildApplicationForm,
    buildCancellation,
    buildClassSession,
    buildShuttleRoute,
    TUESDAY,
} from '@madang/domain/test/builders';
import pick from 'lodash/pick.js';

import { EVERYONE, MEMBERS, OPERATOR, SIGNED_IN, STAFF } from '../support/actors.js';

const PERSON = { name: 'Junho Kim', phone: '01000000160' };
const CHILD = { name: 'Haeun Lee', birthDate: '2018-01-02' };
const ACADEMY_PROFILE = { name: 'Saebom', programs: ['Piano'] };
const CHARGE = { amountKrw: 1000, dueDate: TUESDAY };
const APPLICATION = buildApplicationForm();

/** Returns an input builder that adds the fixture's values of `keys`, and a new `id`, to `fields`. */
const createInputBuilder = (keys, fields) => (values) => ({
    id: generateId(),
    ...pick(values, keys),
    ...fields,
});

/**
 * For each callable, the actors who may call it, and the builder of a valid input from the
 * fixture's `ids` and `codes`. `academyId` is added to each input.
 */
export const CALLABLES = {
    addShuttleRider: [['instructor'], createInputBuilder(['runId', 'studentId'])],
    approveApplication: [
        OPERATOR,
        ({ applicationId, classId, stopId }) => ({
            applicationId,
            classIds: [classId],
            shuttleStopId: stopId,
        }),
    ],
    billMonth: [
        OPERATOR,
        ({ studentId }) => ({ billingMonth: '2027-03', charges: [{ ...CHARGE, studentId }] }),
    ],
    bookMakeUp: [
        STAFF,
        ({ studentId, classId, emptyClassId }) => ({
            studentId,
            absence: { classId, date: TUESDAY },
            classId: emptyClassId,
            date: '2027-03-11',
        }),
    ],
    cancelDeletion: [SIGNED_IN],
    cancelInvoice: [OPERATOR, createInputBuilder(['invoiceId'])],
    cancelMakeUp: [STAFF, ({ bookingId }) => ({ attendanceId: bookingId })],
    changeStaffRole: [OPERATOR, (ids) => ({ authUserId: ids.instructorId, role: 'operator' })],
    createCancellation: [
        STAFF,
        ({ classId }) => ({ cancellation: buildCancellation({ classId }) }),
    ],
    createClassInvoices: [
        OPERATOR,
        ({ classId }) => ({ charge: { ...CHARGE, id: generateId(), classId } }),
    ],
    createFamilyInvites: [OPERATOR],
    createInvite: [
        ['parent', 'operator'],
        ({ studentId }) => ({ role: 'parent', studentIds: [studentId] }),
    ],
    createInvoice: [
        OPERATOR,
        ({ studentId }) => ({ invoice: { ...CHARGE, id: generateId(), studentId } }),
    ],
    deleteApplication: [OPERATOR, createInputBuilder(['applicationId'])],
    deleteCancellation: [STAFF, createInputBuilder(['cancellationId'])],
    deleteClassSession: [STAFF, ({ emptyClassId }) => ({ classId: emptyClassId })],
    deleteShuttleRoute: [OPERATOR, createInputBuilder(['routeId'])],
    deleteStudent: [OPERATOR, createInputBuilder(['studentId'])],
    endShuttleRun: [['instructor'], createInputBuilder(['runId'], { isVehicleEmpty: true })],
    generateAttendanceRows: [STAFF, () => ({ date: TUESDAY })],
    getAcademyByJoinCode: [EVERYONE, createInputBuilder(['joinCode'])],
    getPaymentOptions: [SIGNED_IN],
    getServerTime: [SIGNED_IN],
    importStudents: [
        OPERATOR,
        () => ({ rows: [{ ...CHILD, parentName: PERSON.name, parentPhone: PERSON.phone }] }),
    ],
    listAcademiesToClose: [SIGNED_IN],
    markApplicationContacted: [OPERATOR, createInputBuilder(['applicationId'])],
    reassignShuttleRun: [STAFF, createInputBuilder(['runId'])],
    recordAnnouncementRead: [MEMBERS, createInputBuilder(['announcementId'])],
    recordManualPayment: [OPERATOR, createInputBuilder(['invoiceId'], { method: 'cash' })],
    recordRefund: [
        OPERATOR,
        (ids) => ({ ...CHARGE, id: generateId(), invoiceId: ids.paidInvoiceId, reason: 'Left' }),
    ],
    redeemInvite: [SIGNED_IN, createInputBuilder(['inviteCode'], PERSON)],
    reenrollStudent: [
        OPERATOR,
        ({ studentId, classId }) => ({ studentId, classIds: [classId], effectiveDate: TUESDAY }),
    ],
    refreshSuggestion: [OPERATOR, createInputBuilder(['applicationId'])],
    registerAcademy: [
        SIGNED_IN,
        () => ({
            ...ACADEMY_PROFILE,
            id: generateId(),
            operatorName: PERSON.name,
            operatorPhone: PERSON.phone,
        }),
    ],
    rejectApplication: [OPERATOR, createInputBuilder(['applicationId'], { rejectReason: 'Full' })],
    remindUnpaid: [OPERATOR],
    removeGuardian: [OPERATOR, createInputBuilder(['studentId', 'guardianId'])],
    removeStaffMember: [
        OPERATOR,
        ({ instructorId, operatorId }) => ({ authUserId: instructorId, successorId: operatorId }),
    ],
    requestDeletion: [SIGNED_IN],
    resetPendingInvoice: [OPERATOR, ({ pendingInvoiceId }) => ({ invoiceId: pendingInvoiceId })],
    revertManualPayment: [OPERATOR, (ids) => ({ invoiceId: ids.paidInvoiceId, reason: 'Mistake' })],
    revokeInvite: [OPERATOR, createInputBuilder(['inviteId'])],
    saveAcademyProfile: [OPERATOR, () => ACADEMY_PROFILE],
    saveAttendanceMarks: [
        STAFF,
        ({ classId, studentId }) => ({
            marks: [
                {
                    classId,
                    studentId,
                    date: TUESDAY,
                    state: 'late',
                    kind: 'walkIn',
                    markedAt: `${TUESDAY}T06:00:01.000Z`,
                },
            ],
        }),
    ],
    saveBankAccount: [
        OPERATOR,
        () => ({ bankAccount: { bankName: 'Hana', accountNumber: '0000001', holderName: 'Kim' } }),
    ],
    saveClassSessions: [
        STAFF,
        ({ classId, instructorId }) => ({
            classSessions: [buildClassSession({ id: classId, instructorId })],
        }),
    ],
    saveShuttleRoute: [
        OPERATOR,
        ({ routeId, studentId }) => ({
            route: { ...buildShuttleRoute(), id: routeId },
            stopAssignments: [{ studentId, stopId: null }],
        }),
    ],
    saveStudent: [
        OPERATOR,
        ({ studentId, classId, stopId }) => ({
            student: { ...CHILD, id: studentId, classIds: [classId], toHomeStopId: stopId },
        }),
    ],
    saveTuitionPlan: [OPERATOR, createInputBuilder(['studentId'], { plan: null })],
    startPayment: [['parent'], createInputBuilder(['invoiceId'])],
    startShuttleRun: [
        STAFF,
        ({ routeId, studentId }) => ({
            id: generateId(),
            routeId,
            direction: 'toHome',
            studentIds: [studentId],
        }),
    ],
    submitApplication: [
        EVERYONE,
        createInputBuilder(['joinCode'], { hasConsent: true, application: APPLICATION }),
    ],
    updateApplication: [
        OPERATOR,
        createInputBuilder(['applicationId'], { application: APPLICATION }),
    ],
    withdrawStudent: [OPERATOR, createInputBuilder(['studentId'])],
};
