import { addDays, combineDateAndTime, getWeekday, toMonth } from '@madang/domain/dates';
import { createFormatters } from '@madang/domain/formatters';
import { buildAttendanceRow } from '@madang/domain/test/builders';
import { fireEvent } from '@testing-library/react-native';

import { createTestAcademy, TODAY } from '../support/academy';
import { openScreen } from '../support/phone';

const openRoster = async (names) => {
    const academy = await createTestAcademy();
    const fixtures = await academy.addClassWithStudents(names);
    const phone = await openScreen(academy.instructor, 'Attendance');
    await phone.expectText(names[0]);
    return { academy, phone, ...fixtures };
};

test('shows a mark on another staff phone', async () => {
    const { academy, phone } = await openRoster(['Ara']);
    const operatorPhone = await openScreen(academy.operator, 'Attendance');

    await phone.pressControls('Ara, Expected');

    await operatorPhone.expectLabel('Ara, Present');
});

test('stores the expected rows when the day is opened', async () => {
    const { academy } = await openRoster(['Ara']);

    await academy.expectDocuments('attendance', [{ date: TODAY, state: 'expected' }]);
});

test('"All present" marks only the unmarked rows', async () => {
    const { phone } = await openRoster(['Ara', 'Bom']);

    await phone.pressControls('Ara, Expected', 'Ara, Present', 'All present');

    await phone.expectLabel('Bom, Present');
    await phone.expectLabel('Ara, Late');
});

test('a long press picks a state directly, including expected', async () => {
    const { academy, phone } = await openRoster(['Ara']);
    await phone.pressControls('Ara, Expected');

    fireEvent(await phone.findControl('Ara, Present'), 'longPress');
    await phone.pressControls('Expected');

    await academy.expectDocuments('attendance', [
        { state: 'expected', markedBy: academy.instructor.authUserId },
    ]);
});

test('an accessibility action picks a state directly', async () => {
    const { phone } = await openRoster(['Ara']);

    fireEvent(await phone.findControl('Ara, Expected'), 'accessibilityAction', {
        nativeEvent: { actionName: 'excused' },
    });

    await phone.expectLabel('Ara, Excused');
});

test('keeps a row in place when a mark takes it out of the filter', async () => {
    const { phone } = await openRoster(['Ara']);

    await phone.pressControls('Not here yet 1', 'Ara, Expected');

    await phone.expectText('Not here yet 0');
    await phone.expectLabel('Ara, Present');
});

test('opens the list of a tile on Staff home', async () => {
    const { phone } = await openRoster(['Ara', 'Bom']);
    await phone.pressControls('Ara, Expected');
    await phone.openTab('Home');

    await phone.pressControls('Entered 1');

    await phone.expectText('Ara');
    await phone.expectNoText('Bom');
});

test('adds a walk-in student to today’s class', async () => {
    const academy = await createTestAcademy();
    await academy.addClassSession();
    await academy.addStudent({ name: 'Bom' });

    await openScreen(
        academy.instructor,
        'Attendance',
        'Add a student',
        'Walk-in',
        /^Class, /,
        'Piano A',
        /^Student, /,
        'Bom',
        'Add as present',
    );

    await academy.expectDocuments('attendance', [
        { studentName: 'Bom', kind: 'walkIn', state: 'present' },
    ]);
});

test('tells an instructor why a day older than 7 days is locked', async () => {
    const academy = await createTestAcademy();
    const date = addDays(TODAY, -8);
    await academy.addClassWithStudents(['Ara'], { weekday: getWeekday(date) });
    const { formatMonthDay, formatDateWithWeekday } = createFormatters('en');
    const monthSteps = toMonth(date) === toMonth(TODAY) ? [] : ['Previous month'];

    const phone = await openScreen(
        academy.instructor,
        'Attendance',
        formatMonthDay(TODAY),
        ...monthSteps,
        formatDateWithWeekday(date),
    );

    await phone.expectText(/Only an operator can change it/);
    expect(phone.getByLabelText('Ara, Expected')).toBeDisabled();
});

test('shows a parent no arrival time for a mark that was made on another date', async () => {
    const academy = await createTestAcademy();
    const { classSession, student } = await academy.addClassWithStudents(['Doyun Kim']);
    const markedAt = combineDateAndTime(addDays(TODAY, 1), '11:00');
    await academy.addDocument(
        'attendance',
        buildAttendanceRow({ classSession, student, date: TODAY, state: 'present', markedAt }),
    );

    const phone = await openScreen(academy.parent, 'Today');

    await phone.expectText('Present');
});

test('shows a parent the month’s totals', async () => {
    const academy = await createTestAcademy();
    const { classSession, student } = await academy.addClassWithStudents(['Doyun Kim']);
    await academy.addDocument(
        'attendance',
        buildAttendanceRow({ classSession, student, date: TODAY, state: 'late' }),
    );

    const phone = await openScreen(academy.parent, 'Today', 'Doyun · Piano A');

    await phone.expectLabel('Late 1');
});
