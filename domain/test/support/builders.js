/** Builders return a valid document. A test overrides only the values that matter to it. */
import { createAttendanceRow, getAttendanceId } from '../../src/attendance/rows.js';
import { generateId } from '../../src/ids.js';
import { createMember } from '../../src/members/member.js';
import { createRideEvent } from '../../src/shuttle/rideEvent.js';
import { createStudent } from '../../src/students/student.js';
import { createTuitionPlan } from '../../src/tuition/billing.js';
import { createUnpaidInvoice } from '../../src/tuition/invoices.js';

const ACADEMY_ID = 'academy';
const CREATION_DATE = '2026-01-05';
const CREATED_AT = `${CREATION_DATE}T01:00:00.000Z`;

/** The default date of builders and test clocks. */
export const TUESDAY = '2027-03-09';

/** 14:30 in Korea: half an hour before a test clock starts. */
const RECENT_INSTANT = `${TUESDAY}T05:30:00.000Z`;

export const buildAcademy = (overrides) => ({
    id: generateId(),
    name: 'Hanbit Academy',
    joinCode: generateId().slice(0, 6).toUpperCase(),
    programs: ['Piano', 'Art', 'Judo', 'Swimming'],
    bankAccount: null,
    createdAt: CREATED_AT,
    ...overrides,
});

export const buildMember = (overrides) => ({
    ...createMember({
        academyId: ACADEMY_ID,
        authUserId: generateId(),
        role: 'parent',
        name: 'Eunji Seo',
        phone: '01000000117',
        locale: 'en',
        createdAt: CREATED_AT,
        ...overrides,
    }),
    ...overrides,
});

export const buildClassSession = (overrides) => ({
    id: generateId(),
    academyId: ACADEMY_ID,
    title: 'Piano A',
    program: 'Piano',
    instructorId: 'instructor',
    instructorName: 'Sora Yoon',
    weekday: 2,
    weekdayStartDate: CREATION_DATE,
    previousWeekday: null,
    start: '15:00',
    end: '16:00',
    room: 'Room 1',
    capacity: 10,
    planNote: '',
    ...overrides,
});

export const buildStudent = (overrides) =>
    createStudent({
        id: generateId(),
        academyId: ACADEMY_ID,
        name: 'Doyun Kim',
        birthDate: '2018-05-14',
        classIds: [],
        startDate: CREATION_DATE,
        createdAt: CREATED_AT,
        ...overrides,
    });

export const buildAttendanceRow = ({
    classSession = buildClassSession(),
    student = buildStudent(),
    date = TUESDAY,
    ...overrides
} = {}) => {
    const isMarked = (overrides.state ?? 'expected') !== 'expected';
    const markedAt = overrides.markedAt ?? `${date}T06:00:00.000Z`;
    const row = {
        ...createAttendanceRow({ classSession, student, date }),
        ...(isMarked && { markedBy: classSession.instructorId, markedAt, tappedAt: markedAt }),
        ...overrides,
    };
    return { ...row, id: getAttendanceId(row) };
};

export const buildCancellation = (overrides) => ({
    id: generateId(),
    academyId: ACADEMY_ID,
    classId: null,
    classTitle: null,
    startDate: TUESDAY,
    endDate: TUESDAY,
    reason: 'Spring break',
    createdBy: 'operator',
    createdAt: CREATED_AT,
    ...overrides,
});

export const buildAbsenceReport = (overrides) => ({
    id: generateId(),
    academyId: ACADEMY_ID,
    studentId: 'student',
    authorId: 'parent',
    kind: 'absent',
    startDate: TUESDAY,
    endDate: TUESDAY,
    reason: 'Has a cold',
    createdAt: CREATED_AT,
    ...overrides,
});

export const buildInvite = (overrides) => ({
    id: generateId(),
    academyId: ACADEMY_ID,
    inviteCode: generateId().slice(0, 12).toUpperCase(),
    role: 'instructor',
    studentIds: [],
    recipientName: null,
    status: 'open',
    createdBy: 'operator',
    createdAt: CREATED_AT,
    expiresAt: '2099-01-01T00:00:00.000Z',
    redeemedBy: null,
    ...overrides,
});

/** Returns the fields of the admission form. */
export const buildApplicationForm = (overrides) => ({
    childName: 'Arin Song',
    birthDate: '2019-05-14',
    gender: 'f',
    program: 'Piano',
    preferredSlots: [{ weekday: 2, start: '15:30' }],
    needsShuttle: false,
    pickupAddress: '',
    parentName: 'Hyejin Moon',
    parentPhone: '01000000142',
    note: '',
    ...overrides,
});

export const buildApplication = (overrides) => ({
    ...buildApplicationForm(),
    id: generateId(),
    academyId: ACADEMY_ID,
    ref: 'A-7K2M9Q',
    status: 'submitted',
    rejectReason: null,
    suggestion: null,
    consent: { version: 1, agreedAt: CREATED_AT },
    applicantId: null,
    studentId: null,
    updatedBy: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
});

export const buildShuttleRoute = ({ id = generateId(), ...overrides } = {}) => ({
    id,
    academyId: ACADEMY_ID,
    name: 'Route 1',
    stops: ['Central Park', 'City Library'].map((label, order) => ({
        id: `${id}-stop${order}`,
        label,
        order,
    })),
    ...overrides,
});

export const buildShuttleRun = ({ route = buildShuttleRoute(), ...overrides } = {}) => ({
    id: generateId(),
    academyId: route.academyId,
    routeId: route.id,
    routeName: route.name,
    direction: 'toAcademy',
    date: TUESDAY,
    status: 'running',
    driverName: 'Gildong Hong',
    hasCheckedSeatBelts: true,
    startedBy: overrides.attendantId ?? 'instructor',
    attendantId: 'instructor',
    attendantName: 'Sora Yoon',
    isVehicleEmpty: false,
    startedAt: RECENT_INSTANT,
    endedAt: null,
    ...overrides,
});

/** The fields that follow from `state` are those of a forward step at `at`. */
export const buildRideEvent = ({
    run = buildShuttleRun(),
    student = buildStudent(),
    stop,
    at = run.startedAt,
    ...overrides
} = {}) => {
    const fieldsByState = {
        onBoard: { previousState: 'waiting', boardedAt: at },
        droppedOff: { previousState: 'onBoard', boardedAt: run.startedAt, droppedOffAt: at },
        absent: { previousState: 'waiting' },
    };
    return {
        ...createRideEvent({ id: generateId(), run, student, stop, at }),
        ...fieldsByState[overrides.state],
        ...overrides,
    };
};

const INVOICE_FIELDS_BY_STATUS = {
    pending: { pendingSince: RECENT_INSTANT },
    paid: { method: 'cash', paidAt: RECENT_INSTANT, receiptNumber: '2027-000001' },
};

export const buildInvoice = (overrides) =>
    createUnpaidInvoice({
        id: generateId(),
        student: buildStudent(),
        amountKrw: 150_000,
        dueDate: '2027-03-25',
        programs: ['Piano'],
        createdAt: RECENT_INSTANT,
        ...INVOICE_FIELDS_BY_STATUS[overrides?.status],
        ...overrides,
    });

export const buildTuitionPlan = (overrides) =>
    createTuitionPlan({ student: buildStudent(), monthlyFeeKrw: 150_000, ...overrides });

export const buildNotification = (overrides) => ({
    id: generateId(),
    academyId: ACADEMY_ID,
    recipientId: 'parent',
    type: 'rideOnBoard',
    title: 'Doyun is on the shuttle',
    body: 'Doyun Kim boarded Route 1 at 14:30.',
    target: { type: 'ride', id: 'student' },
    subjectIds: [],
    familyId: null,
    createdAt: RECENT_INSTANT,
    readAt: null,
    pushedAt: null,
    ...overrides,
});

export const buildProgressNote = (overrides) => ({
    id: generateId(),
    academyId: ACADEMY_ID,
    studentId: 'student',
    authorId: 'instructor',
    authorName: 'Sora Yoon',
    body: 'Played the whole piece with both hands.',
    milestone: '',
    createdAt: RECENT_INSTANT,
    ...overrides,
});

export const buildAnnouncement = (overrides) => ({
    id: generateId(),
    academyId: ACADEMY_ID,
    authorId: 'operator',
    audience: 'academy',
    audienceId: null,
    title: 'Spring recital',
    body: 'The recital is on April 10 at 14:00.',
    createdAt: RECENT_INSTANT,
    ...overrides,
});
