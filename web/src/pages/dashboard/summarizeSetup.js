import { isStaff } from '@madang/domain/members/roles';

/** Returns `{ count, isDone }` for each step of the set-up checklist, in order. */
export const summarizeSetup = (academy, { members, classSessions, students }) => {
    const staffCount = members.filter(isStaff).length;
    const classCount = classSessions.length;
    const activeStudents = students.filter(({ status }) => status === 'active');
    const studentCount = activeStudents.length;
    const linkedCount = activeStudents.filter(({ guardianIds }) => guardianIds.length > 0).length;

    return {
        programs: { count: academy.programs.length, isDone: academy.programs.length > 0 },
        // An operator who teaches alone has nobody to invite.
        staff: { count: staffCount, isDone: staffCount > 1 || classCount > 0 },
        classes: { count: classCount, isDone: classCount > 0 },
        students: { count: studentCount, isDone: studentCount > 0 },
        parents: { count: linkedCount, isDone: studentCount > 0 && linkedCount === studentCount },
    };
};
