import { addDays, toInstant, toKoreaDate } from '@madang/domain/dates';
import { buildAcademy, buildMember } from '@madang/domain/test/builders';

import { generateAttendance } from './generateAttendance.js';
import { generateClasses, PROGRAMS } from './generateClasses.js';
import { generateFamilies } from './generateFamilies.js';
import { generateInbox } from './generateInbox.js';
import { generateInvoices } from './generateInvoices.js';
import { generateApplications, generateMessages } from './generateMessages.js';
import { generateRoutes, generateRuns } from './generateShuttle.js';
import { createRandom } from './random.js';

const DAYS_PER_MONTH = 30;
const LEAVE_STUDENT_INDEX = 9;

/**
 * Returns the documents of a sample academy by collection, dated back from `nowMs`. `options` are
 * `academyId`, `name`, `joinCode`, `operator`, `instructorId`, `parentId`, `studentCount`,
 * `historyMonthCount`, `randomSeed` and `nowMs`.
 */
export const generateAcademy = (options) => {
    const { academyId, name, joinCode, operator, historyMonthCount, randomSeed, nowMs } = options;
    const today = toKoreaDate(toInstant(nowMs));
    const basics = {
        ...options,
        today,
        firstDate: addDays(today, -historyMonthCount * DAYS_PER_MONTH),
        random: createRandom(randomSeed),
    };
    const facilities = {
        ...basics,
        ...generateClasses(basics),
        shuttleRoutes: generateRoutes(basics),
    };
    const context = { ...facilities, ...generateFamilies(facilities) };
    const { instructors, parents, classSessions, students, tuitionPlans, shuttleRoutes } = context;
    students[LEAVE_STUDENT_INDEX].leaves = [
        { startDate: addDays(today, -3), endDate: addDays(today, 60) },
    ];
    const { absence, makeUp, ...messages } = generateMessages(context);
    const attendanceRows = generateAttendance(context).filter(({ id }) => id !== absence.id);

    return {
        academies: [
            buildAcademy({
                id: academyId,
                name,
                joinCode,
                programs: PROGRAMS.map(({ program }) => program),
                bankAccount: {
                    bankName: '국민은행',
                    accountNumber: '000000-00-000000',
                    holderName: operator.name,
                },
            }),
        ],
        members: [
            buildMember({ ...operator, academyId, role: 'operator', locale: 'ko' }),
            ...instructors,
            ...parents,
        ],
        classSessions,
        students,
        tuitionPlans,
        shuttleRoutes,
        attendance: [...attendanceRows, makeUp],
        notifications: generateInbox(context, attendanceRows),
        applications: generateApplications(context),
        ...generateRuns(context),
        // Its own random source keeps this month's invoices independent of the history's length.
        ...generateInvoices({ ...context, random: createRandom(randomSeed) }),
        ...messages,
    };
};
