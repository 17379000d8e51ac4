import { listExpectedRows } from '@madang/domain/attendance/roster';
import { generateAttendanceRowsSchema } from '@madang/domain/attendance/schemas';
import { getToday, getWeekday } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import differenceBy from 'lodash/differenceBy.js';

import { readCancellationsFrom } from '../classes/cancellations.js';
import { createMissingDocuments } from '../core/bulkWrites.js';
import { defineCallable } from '../core/defineCallable.js';
import { readAcademyCollection } from '../core/documents.js';
import { readActiveStudents } from '../students/queries.js';

export const generateAttendanceRows = defineCallable({
    access: STAFF_ROLES,
    schema: generateAttendanceRowsSchema,
    handle: async ({ academyId, date }, { db, clock }) => {
        if (date > getToday(clock)) {
            return;
        }
        const scope = { db, academyId };
        const [classSessions, students, cancellations, storedRows] = await Promise.all([
            readAcademyCollection(scope, 'classSessions', ['weekday', '==', getWeekday(date)]),
            readActiveStudents(scope),
            readCancellationsFrom(scope, date),
            readAcademyCollection(scope, 'attendance', ['date', '==', date]),
        ]);

        const expectedRows = listExpectedRows({ date, classSessions, students, cancellations });
        await createMissingDocuments(
            db,
            'attendance',
            differenceBy(expectedRows, storedRows, 'id'),
        );
    },
});
