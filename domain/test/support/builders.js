/** Builders return a valid document. A test overrides only the values that matter to it. */
import { createAttendanceRow, getAttendanceId } from '../../src/attendance/rows.js';
import { generateId } from '../../src/ids.js';
import { createMember } from '../../src/members/member.js';
import { createStudent } from '../../src/students/student.js';

const ACADEMY_ID = 'academy';
const CREATION_DATE = '2026-01-05';
const CREATED_AT = `${CREATION_DATE}T01:00:00.000Z`;

/** The default date of builders and test clocks. */
export const TUESDAY = '2027-03-09';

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
