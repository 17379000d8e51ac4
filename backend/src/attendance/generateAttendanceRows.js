import { listExpectedRows } from '@madang/domain/attendance/roster';
import { generateAttendanceRowsSchema } from '@madang/domain/attendance/schemas';
import { getToday, getWeekday } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import differenceBy from 'lodash/differenceBy.js';

import { defineCallable } from '../core/defineCallable.js';
import { createMissingDocuments, queryAcademyDocuments, readDocuments } from '../core/documents.js';

export const generateAttendanceRows = defineCallable({
    access: STAFF_ROLES,
    schema: generateAttendanceRowsSchema,
    handle: async ({ academyId, date }, { db, clock }) => {
        if (date > getToday(clock)) {
            return;
        }
        const readMatches = (collection, ...filter) =>
            readDocuments(queryAcademyDocuments(db, collection, academyId).where(...filter));
        const [classSessions, students, cancellations, storedRows] = await Promise.all([
            readMatches('classSessions', 'weekday', '==', getWeekday(date)),
            readMatches('students', 'status', '==', 'active'),
            readMatches('classCancellations', 'endDate', '>=', date),
            readMatches('attendance', 'date', '==', date),
        ]);

        const expectedRows = listExpectedRows({ date, classSessions, students, cancellations });
        await createMissingDocuments(
            db,
            'attendance',
            differenceBy(expectedRows, storedRows, 'id'),
        );
    },
});
