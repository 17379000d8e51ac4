import { addDays } from '@madang/domain/dates';

import { createTestAcademy, TODAY } from '../support/academy';
import { openScreen } from '../support/phone';

test('counts a family as a reader once it opens the announcement', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent();
    const operatorPhone = await openScreen(
        academy.operator,
        'Manage',
        'Announcements',
        'New announcement',
    );
    await operatorPhone.fillFields({ Title: 'Recital', Message: 'On Saturday' });
    await operatorPhone.pressControls('Send');
    await operatorPhone.expectText('Read by 0 of 1 family');

    await openScreen(academy.parent, 'Today', 'Recital');

    await operatorPhone.expectText('Read by 1 of 1 family');
});

test('offers an instructor only their own classes as the audience', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession({ title: 'Piano A' });
    await academy.addClassSession({ title: 'Art B', instructorId: academy.operator.authUserId });

    const phone = await openScreen(
        academy.instructor,
        'Home',
        'Announcements',
        'New announcement',
        /^Class, /,
    );

    await phone.expectText('Piano A');
    await phone.expectNoText('Art B');
});

test('shows an instructor’s progress note on the parent’s timeline', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent();
    const instructorPhone = await openScreen(
        academy.instructor,
        'Students',
        'Doyun Kim',
        'Progress',
        'Write a note',
    );
    await instructorPhone.fillFields({ Note: 'Well done', 'Milestone (optional)': 'Yellow belt' });
    await instructorPhone.pressControls('Send');

    const parentPhone = await openScreen(academy.parent, 'Today', 'Doyun: Yellow belt');

    await parentPhone.expectText('Yellow belt');
});

test('hides a dismissed assistant item until its evidence changes', async () => {
    const academy = await createTestAcademy();
    const { id } = await academy.addStudent();
    const pattern = { id, studentId: id, type: 'consecutiveAbsences', classCount: 6 };
    await academy.addDocument('absencePatterns', {
        ...pattern,
        absenceCount: 3,
        lastAbsenceDate: addDays(TODAY, -2),
    });
    const phone = await openScreen(academy.operator, 'Home', /^Dismiss: /);
    await phone.expectNoText('Missed the last 3 classes');

    await academy.addDocument('absencePatterns', {
        ...pattern,
        absenceCount: 4,
        lastAbsenceDate: TODAY,
    });

    await phone.expectText('Missed the last 4 classes');
});
