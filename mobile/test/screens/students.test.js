import { addDays, getWeekday } from '@madang/domain/dates';
import { createFormatters } from '@madang/domain/formatters';
import { buildAttendanceRow } from '@madang/domain/test/builders';
import map from 'lodash/map';

import { createTestAcademy, TODAY } from '../support/academy';
import { launchApp, openScreen } from '../support/phone';

const openStudents = (academy, ...controlNames) =>
    openScreen(academy.operator, 'Manage', 'Students', ...controlNames);

test('finds a student by initial consonants', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['김도윤', '박지호']);
    const phone = await openScreen(academy.instructor, 'Students');

    await phone.fillFields({ 'Search by name or phone': 'ㄱㄷㅇ' });

    await phone.expectText('김도윤');
    await phone.expectNoText('박지호');
});

test('adds an adult student with a guardian', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent();
    const phone = await openStudents(academy, 'Add student');

    await phone.fillFields({
        'Child’s name': 'Mira Han',
        'Birth date': '1985.3.2',
        'Guardian’s name': 'Jun Han',
        'Mobile number': '010 0000 0155',
    });
    await phone.pressControls('Save');

    await phone.expectText(/years · Jun Han 0155$/);
});

test('keeps the classes and the linked guardian when the care note is edited', async () => {
    const academy = await createTestAcademy();
    const { student } = await academy.addClassWithStudents(['Doyun Kim']);
    const phone = await openStudents(academy, 'Doyun Kim', 'Edit student');

    await phone.fillFields({ 'Care note': 'Peanut allergy' });
    await phone.pressControls('Save');

    await academy.expectDocuments('students', [{ ...student, careNote: 'Peanut allergy' }]);
});

test('calls a guardian', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent();

    const phone = await openStudents(academy, 'Doyun Kim', 'Call Eunji Seo');

    expect(phone.device.openUrl).toHaveBeenCalledWith('tel:01000000117');
});

test('re-enrolls a student after a withdrawal', async () => {
    const academy = await createTestAcademy();
    const { classSession } = await academy.addClassWithStudents(['Doyun Kim']);
    const phone = await openStudents(academy, 'Doyun Kim', 'Withdraw student', 'Withdraw student');

    await phone.pressControls('Re-enroll', /^Classes, /, 'Piano A', 'Done', 'Save');

    await academy.expectDocuments('students', [{ status: 'active', classIds: [classSession.id] }]);
});

test('returns to the list after deleting a student', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent();

    const phone = await openStudents(academy, 'Doyun Kim', 'Delete student', 'Delete student');

    await phone.expectText('No students yet');
});

test('removes the child from a removed guardian’s phone at once', async () => {
    const academy = await createTestAcademy();
    await academy.addStudent();
    const parentPhone = await launchApp({ user: academy.parent });
    await parentPhone.expectText('Doyun');

    await openStudents(academy, 'Doyun Kim', 'Remove Eunji Seo', 'Remove guardian');

    await parentPhone.expectText('No children linked yet');
});

test('creates one invite for two siblings', async () => {
    const academy = await createTestAcademy();
    const { students } = await academy.addClassWithStudents(['Doyun Kim', 'Sua Kim']);

    await openStudents(
        academy,
        'Doyun Kim',
        'Invite a guardian',
        /^Children, /,
        'Sua Kim',
        'Done',
        'Create invite',
    );

    await academy.expectDocuments('invites', [{ studentIds: map(students, 'id') }]);
});

test('stops expecting a student who goes on leave', async () => {
    const academy = await createTestAcademy();
    await academy.addClassWithStudents(['Doyun Kim']);
    const phone = await openStudents(academy, 'Doyun Kim', 'Leave of absence', 'Save');

    await phone.openTab('Home');

    await phone.expectLabel('Expected 0');
});

test('shows a booked make-up to the parent', async () => {
    const academy = await createTestAcademy();
    const { classSession, student } = await academy.addClassWithStudents(['Doyun Kim']);
    await academy.addClassSession({ title: 'Piano B', weekday: getWeekday(addDays(TODAY, 1)) });
    await academy.addDocument(
        'attendance',
        buildAttendanceRow({ classSession, student, date: TODAY, state: 'excused' }),
    );
    const phone = await openStudents(academy, 'Doyun Kim');
    const slotText = `${createFormatters('en').formatDateWithWeekday(addDays(TODAY, 1))} 15:00`;

    await phone.selectChip('Attendance');
    await phone.pressControls('Book make-up', /^Class and date, /, slotText, 'Book make-up');

    const parentPhone = await launchApp({ user: academy.parent });
    await parentPhone.expectText(/^Next: Doyun · Piano B/);
});
