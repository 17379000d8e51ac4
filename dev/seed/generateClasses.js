import { buildClassSession, buildMember } from '@madang/domain/test/builders';
import range from 'lodash/range.js';

export const PROGRAMS = [
    {
        program: '피아노',
        room: '음악실',
        instructorName: '윤소라',
        monthlyFeeKrw: 150_000,
        planNote: '이번 달은 발표회 곡을 양손으로 완성해요.',
    },
    {
        program: '미술',
        room: '미술실',
        instructorName: '임하늘',
        monthlyFeeKrw: 130_000,
        planNote: '수채화로 정물을 그려요. 앞치마를 챙겨 주세요.',
    },
    {
        program: '유도',
        room: '도장',
        instructorName: '오태민',
        monthlyFeeKrw: 140_000,
        planNote: '낙법을 복습하고 승급 심사를 준비해요.',
    },
    {
        program: '수영',
        room: '수영장',
        instructorName: '배수진',
        monthlyFeeKrw: 180_000,
        planNote: '자유형 호흡과 배영 발차기를 연습해요.',
    },
];

/** A course is one group of students and its weekly classes. Every weekday has at least two. */
const COURSES = [
    { programIndex: 0, suffix: 'A', weekdays: [2, 4], start: '15:00', end: '16:00' },
    { programIndex: 0, suffix: 'B', weekdays: [1, 3, 6], start: '16:00', end: '17:00' },
    { programIndex: 1, suffix: 'A', weekdays: [3, 5], start: '16:00', end: '17:30' },
    { programIndex: 1, suffix: 'B', weekdays: [6, 0], start: '14:00', end: '15:30' },
    { programIndex: 2, suffix: 'A', weekdays: [2, 4, 6], start: '17:00', end: '18:00' },
    { programIndex: 2, suffix: 'B', weekdays: [3, 0], start: '16:00', end: '17:00' },
    { programIndex: 3, suffix: 'A', weekdays: [1, 5], start: '14:30', end: '15:30' },
    { programIndex: 3, suffix: 'B', weekdays: [3, 4], start: '16:00', end: '17:00' },
];

/** One set of instructors, rooms and courses serves this many students. */
const STUDENTS_PER_TEAM = 60;

const generateTeam = ({ academyId, firstDate, instructorId }, teamIndex) => {
    const teamLabel = teamIndex === 0 ? '' : teamIndex + 1;
    const instructors = PROGRAMS.map(({ instructorName }, programIndex) =>
        buildMember({
            academyId,
            authUserId:
                (teamIndex === 0 && programIndex === 0 && instructorId) ||
                `${academyId}-instructor-${teamIndex}-${programIndex}`,
            role: 'instructor',
            name: instructorName,
            phone: `0100000010${programIndex + 2}`,
            locale: 'ko',
        }),
    );

    const courses = COURSES.map(({ programIndex, suffix, weekdays, ...times }, courseIndex) => {
        const { program, room, instructorName, planNote, monthlyFeeKrw } = PROGRAMS[programIndex];
        const classSessions = weekdays.map((weekday) =>
            buildClassSession({
                ...times,
                id: `${academyId}-class-${teamIndex}-${courseIndex}-${weekday}`,
                academyId,
                title: `${program} ${suffix}${teamLabel}반`,
                program,
                instructorId: instructors[programIndex].authUserId,
                instructorName,
                weekday,
                weekdayStartDate: firstDate,
                room: `${room}${teamLabel}`,
                capacity: 10,
                planNote,
            }),
        );
        return { weekdays, monthlyFeeKrw, classSessions };
    });
    return { instructors, courses };
};

export const generateClasses = (context) => {
    const teams = range(Math.ceil(context.studentCount / STUDENTS_PER_TEAM)).map((teamIndex) =>
        generateTeam(context, teamIndex),
    );
    const courses = teams.flatMap((team) => team.courses);
    return {
        instructors: teams.flatMap((team) => team.instructors),
        courses,
        classSessions: courses.flatMap((course) => course.classSessions),
    };
};
