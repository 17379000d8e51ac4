import { suggestPlacement } from '@madang/domain/admissions/placement';
import { getMakeUpRefusal } from '@madang/domain/attendance/makeUps';
import { listExpectedRows } from '@madang/domain/attendance/roster';
import { createAttendanceRow } from '@madang/domain/attendance/rows';
import { addDays, listDates, MINUTE_MS, toInstant } from '@madang/domain/dates';
import { listEnrolledStudents } from '@madang/domain/students/enrollments';
import { groupGuardiansByFamily } from '@madang/domain/students/guardians';
import {
    buildAbsenceReport,
    buildApplication,
    buildCancellation,
} from '@madang/domain/test/builders';

const APPLICATIONS = [
    {
        ageMinutes: 8,
        childName: '송아린',
        parentName: '문혜진',
        program: '피아노',
        needsShuttle: true,
        pickupAddress: '단풍마을 2단지 정문',
        note: '피아노를 6개월 배웠어요.',
    },
    {
        ageMinutes: 190,
        childName: '유태오',
        gender: 'm',
        parentName: '유상민',
        program: '수영',
        status: 'contacted',
    },
    { ageMinutes: 3100, childName: '백서윤', parentName: '노은주', program: '미술' },
    {
        ageMinutes: 9000,
        childName: '홍지율',
        parentName: '홍기태',
        program: '유도',
        status: 'rejected',
        rejectReason: '희망하신 시간대에 맞는 수업이 없어요.',
    },
];

const ANNOUNCEMENTS = [
    {
        ageMinutes: 1500,
        title: '정기 발표회 안내',
        body: '다음 달 셋째 토요일 오후 2시에 학원 강당에서 발표회를 열어요. 가족 모두 초대해요.',
    },
    {
        ageMinutes: 9000,
        title: '차량 탑승 시간을 지켜 주세요',
        body: '출발 5분 전까지 정류장에 나와 주세요. 타지 않는 날은 앱에서 미리 알려 주세요.',
    },
];

const UNREAD_RATIOS = [0.4, 0.1];

const PROGRESS_NOTES = [
    {
        ageMinutes: 1300,
        studentIndex: 1,
        milestone: '기초 과정 수료',
        body: '끝까지 집중해서 기초 과정을 마쳤어요. 많이 칭찬해 주세요.',
    },
    {
        ageMinutes: 7000,
        studentIndex: 0,
        milestone: '',
        body: '어려운 부분을 스스로 반복해서 연습했어요. 자신감이 부쩍 늘었어요.',
    },
];

const stampDocuments = ({ academyId, nowMs }, name, samples) =>
    samples.map(({ ageMinutes, ...fields }, index) => ({
        ...fields,
        id: `${academyId}-${name}-${index}`,
        academyId,
        createdAt: toInstant(nowMs - ageMinutes * MINUTE_MS),
    }));

export const generateApplications = (context) => {
    const { today, students } = context;
    const classSessions = context.classSessions.map((classSession) => ({
        ...classSession,
        enrolledCount: listEnrolledStudents(students, classSession.id, today).length,
    }));

    return stampDocuments(context, 'application', APPLICATIONS).map((fields, index) => {
        const application = buildApplication({
            ...fields,
            ref: `A-7K2M${index + 2}Q`,
            parentPhone: `0100000014${index}`,
            preferredSlots: [2, 4].map((weekday) => ({ weekday, start: '15:30' })),
            consent: { version: 1, agreedAt: fields.createdAt },
            updatedAt: fields.createdAt,
        });
        return { ...application, suggestion: suggestPlacement(application, classSessions) };
    });
};

/** Books the first free slot of the coming week for the excused `absence`. */
const generateMakeUp = ({ today, students, classSessions }, student, absence) => {
    const slot = listDates(addDays(today, 1), addDays(today, 7))
        .flatMap((date) => classSessions.map((classSession) => ({ student, classSession, date })))
        .find(
            (candidate) =>
                !getMakeUpRefusal({
                    ...candidate,
                    today,
                    students,
                    attendanceRows: [],
                    cancellations: [],
                }),
        );
    return { ...createAttendanceRow({ ...slot, kind: 'makeUp' }), makeUpForId: absence.id };
};

/** The receipts come first, so that the trigger of an announcement finds its own and keeps it. */
const generateAnnouncements = (context) => {
    const { academyId, operator, students } = context;
    const familyIds = groupGuardiansByFamily(students).map(([guardianId]) => guardianId);
    const announcements = stampDocuments(context, 'announcement', ANNOUNCEMENTS).map((fields) => ({
        ...fields,
        authorId: operator.authUserId,
        audience: 'academy',
        audienceId: null,
    }));
    const announcementReceipts = announcements.map(({ id, createdAt }, index) => ({
        id,
        academyId,
        createdAt,
        familyCount: familyIds.length,
        readFamilyIds: familyIds.slice(Math.ceil(familyIds.length * UNREAD_RATIOS[index])),
    }));
    return { announcementReceipts, announcements };
};

/** Returns what families and staff have told each other, and the make-up for today's reported absence. */
export const generateMessages = (context) => {
    const { academyId, today, operator, instructors, students, classSessions } = context;
    const findStudent = ({ studentId }) => students.find(({ id }) => id === studentId);
    const absence = listExpectedRows({
        date: today,
        classSessions,
        students,
        cancellations: [],
    }).findLast((row) => findStudent(row).guardianIds.length > 0);
    const absentStudent = findStudent(absence);

    return {
        absence,
        makeUp: generateMakeUp(context, absentStudent, absence),
        absenceReports: [
            buildAbsenceReport({
                academyId,
                studentId: absentStudent.id,
                authorId: absentStudent.guardianIds[0],
                startDate: today,
                endDate: today,
                reason: '감기에 걸렸어요',
            }),
        ],
        classCancellations: [
            buildCancellation({
                academyId,
                startDate: addDays(today, 10),
                endDate: addDays(today, 11),
                reason: '시설 점검',
                createdBy: operator.authUserId,
            }),
        ],
        ...generateAnnouncements(context),
        progressNotes: stampDocuments(context, 'note', PROGRESS_NOTES).map(
            ({ studentIndex, ...fields }) => ({
                ...fields,
                studentId: students[studentIndex].id,
                authorId: instructors[0].authUserId,
                authorName: instructors[0].name,
            }),
        ),
    };
};
