import { buildInvoice } from '@madang/domain/test/builders';
import { waitFor } from '@testing-library/react-native';

import { createTestAcademy } from '../support/academy';
import { openScreen } from '../support/phone';

const SCREEN_PATHS = [
    ['operator', 'Home'],
    ['operator', 'Attendance'],
    ['operator', 'Schedule'],
    ['operator', 'Schedule', 'Add class'],
    ['operator', 'Shuttle', 'Route 1'],
    ['operator', 'Manage', 'Students', 'Doyun Kim'],
    ['operator', 'Manage', 'Tuition'],
    ['instructor', 'Shuttle', 'Route 1 · To academy'],
    ['parent', 'Today'],
    ['parent', 'Today', 'Doyun · Piano A'],
    ['parent', 'Settings', 'Alerts'],
];

const CONTROL_ROLE = /^(button|checkbox|radio|switch|tab)$/;

test.each(SCREEN_PATHS.map((path) => [path.join(' > '), path]))(
    'each control has an accessible name in %s',
    async (_title, [role, ...path]) => {
        const academy = await createTestAcademy();
        const { student } = await academy.addClassWithStudents(['Doyun Kim']);
        await academy.addRun(student);
        await academy.addDocument('invoices', buildInvoice({ student }));
        const phone = await openScreen(academy[role], ...path);
        await waitFor(() => expect(phone.queryAllByRole('progressbar').length).toBe(0));

        const controlCount = phone.getAllByRole(CONTROL_ROLE).length;

        expect(phone.getAllByRole(CONTROL_ROLE, { name: /[\p{L}\d]/u }).length).toBe(controlCount);
    },
);
