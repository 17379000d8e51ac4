import { countDaysBetween, toKoreaDate } from '../dates.js';

/** After this many days, the steps that an academy with students has left out count as declined. */
const SETUP_PERIOD_DAYS = 30;

/** Returns the names of the set-up steps that the academy has yet to take, in order. */
export const listSetupSteps = ({ academy, classSessions, students, today }) => {
    const hasStudents = students.length > 0;
    const ageDays = countDaysBetween(toKoreaDate(academy.createdAt), today);
    if (hasStudents && ageDays > SETUP_PERIOD_DAYS) {
        return [];
    }
    const hasGuardians = students.some(({ guardianIds }) => guardianIds.length > 0);

    return [
        classSessions.length === 0 && 'classes',
        !hasStudents && 'students',
        !hasStudents && 'joinCode',
        hasStudents && !hasGuardians && 'invites',
        !academy.bankAccount && 'bankAccount',
    ].filter(Boolean);
};
