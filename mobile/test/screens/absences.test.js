import {
    buildAbsenceReport,
    buildCancellation,
    buildShuttleRoute,
} from '@madang/domain/test/builders';

import { createTestAcademy, TODAY } from '../support/academy';
import { openScreen } from '../support/phone';

/** Doyun has a class today and a stop on Route 1. */
const createAcademyWithRider = async () => {
    const academy = await createTestAcademy();
    const { stops } = await academy.addDocument('shuttleRoutes', buildShuttleRoute());
    const classSession = await academy.addClassSession();
    return {
        academy,
        student: await academy.addStudent({
            classIds: [classSession.id],
            shuttleStopId: stops[0].id,
        }),
    };
};

describe('a reported absence', () => {
    const createAcademyWithReport = async () => {
        const { academy, student } = await createAcademyWithRider();
        await academy.addDocument(
            'absenceReports',
            buildAbsenceReport({
                studentId: student.id,
                authorId: academy.parent.authUserId,
                startDate: TODAY,
                endDate: TODAY,
            }),
        );
        return { academy, student };
    };

    test('takes a parent of two three taps for today', async () => {
        const { academy, student } = await createAcademyWithRider();
        await academy.addStudent({ name: 'Sua Kim' });

        await openScreen(
            academy.parent,
            'Today',
            'Report an absence',
            'Doyun Kim',
            'Tell the academy',
        );

        await academy.expectDocuments('absenceReports', [
            { studentId: student.id, kind: 'absent', startDate: TODAY, endDate: TODAY },
        ]);
    });

    test.each([
        ['the class list', 'instructor', ['Attendance'], 'Parent: Has a cold'],
        ['the rider selection', 'instructor', ['Shuttle', 'Start run'], 'Not riding'],
        [
            'the instructor’s inbox',
            'instructor',
            ['Home', /^Notifications/],
            'Doyun Kim will be absent',
        ],
        ['the parent’s Today', 'parent', ['Today'], 'Excused'],
        ['the parent’s schedule', 'parent', ['Schedule'], 'Excused'],
        ['the parent’s shuttle', 'parent', ['Shuttle'], 'Not riding today'],
    ])('shows in %s', async (_view, role, path, expectedText) => {
        const { academy } = await createAcademyWithReport();

        const phone = await openScreen(academy[role], ...path);

        await phone.expectText(expectedText);
    });

    test('shows in a running run, where the child can still board', async () => {
        const { academy, student } = await createAcademyWithReport();
        await academy.addRun(student);

        const phone = await openScreen(academy.instructor, 'Shuttle', 'Route 1 · To academy');

        await phone.expectText('Not riding');
        await phone.expectLabel('Doyun Kim: On board');
    });

    test('is skipped by "All present"', async () => {
        const { academy, student } = await createAcademyWithReport();
        await academy.addStudent({ name: 'Ara', classIds: student.classIds });

        const phone = await openScreen(academy.instructor, 'Attendance', 'All present');

        await phone.expectLabel('Ara, Present');
        await phone.expectLabel('Doyun Kim, Excused');
    });

    test('can be withdrawn by its author', async () => {
        const { academy } = await createAcademyWithReport();

        const phone = await openScreen(academy.parent, 'Today', 'Withdraw', 'Withdraw');

        await phone.expectText('Expected');
    });
});

describe('a closed day', () => {
    test('is added by an operator', async () => {
        const academy = await createTestAcademy();
        const phone = await openScreen(
            academy.operator,
            'Manage',
            'Closed days',
            'Add closed days',
        );

        await phone.fillFields({ Reason: 'Snow' });
        await phone.pressControls('Close and tell families');

        await phone.expectText('Whole academy · Snow');
    });

    test.each([
        ['Staff home', 'operator', ['Home'], /^Closed .+: Spring break$/],
        ['the class list', 'instructor', ['Attendance'], 'The academy is closed'],
        ['the staff schedule', 'instructor', ['Schedule'], 'Cancelled'],
        ['the rider selection', 'instructor', ['Shuttle', 'Start run'], 'No class today'],
        ['the parent’s Today', 'parent', ['Today'], 'No classes today'],
        ['the parent’s schedule', 'parent', ['Schedule'], 'Cancelled'],
        ['the parent’s shuttle', 'parent', ['Shuttle'], /^Closed .+: Spring break$/],
    ])('shows in %s', async (_view, role, path, expectedText) => {
        const { academy } = await createAcademyWithRider();
        await academy.addDocument(
            'classCancellations',
            buildCancellation({ startDate: TODAY, endDate: TODAY }),
        );

        const phone = await openScreen(academy[role], ...path);

        await phone.expectText(expectedText);
    });
});
