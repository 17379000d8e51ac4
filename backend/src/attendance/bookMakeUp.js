import { getMakeUpRefusal } from '@madang/domain/attendance/makeUps';
import { buildRoster } from '@madang/domain/attendance/roster';
import { createAttendanceRow, getAttendanceId } from '@madang/domain/attendance/rows';
import { bookMakeUpSchema } from '@madang/domain/attendance/schemas';
import { getToday } from '@madang/domain/dates';
import { STAFF_ROLES } from '@madang/domain/members/roles';
import { HttpsError } from 'firebase-functions/https';

import { readCancellationsFrom } from '../classes/cancellations.js';
import { readEnrolledStudents } from '../classes/seats.js';
import { defineCallable } from '../core/defineCallable.js';
import {
    findAcademyDocuments,
    readAcademyCollection,
    requireAcademyDocument,
} from '../core/documents.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { assertStudentActive } from '../students/assertStudentActive.js';
import { notifyMakeUp } from './notifyMakeUp.js';

/** Returns the student's row in the class on `date` as the roster shows it, or undefined. */
const findRosterRow = async (scope, student, { classId, date }) => {
    const rowId = getAttendanceId({ classId, date, studentId: student.id });
    const readById = async (collection, id) => [
        ...(await findAcademyDocuments(scope, collection, [id])).values(),
    ];
    const [row] = buildRoster({
        date,
        students: [student],
        classSessions: await readById('classSessions', classId),
        attendanceRows: await readById('attendance', rowId),
        cancellations: await readCancellationsFrom(scope, date),
        absenceReports: await readAcademyCollection(
            scope,
            'absenceReports',
            ['studentId', '==', student.id],
            ['endDate', '>=', date],
        ),
    });
    return row;
};

/** An absence is excused by a staff mark or by a guardian's report. */
const assertExcusedAbsence = async (scope, student, absence) => {
    const row = await findRosterRow(scope, student, absence);
    if (row?.state !== 'excused') {
        throw new HttpsError(
            'failed-precondition',
            `studentId=${student.id} has state=${row?.state} on date=${absence.date}`,
            { errorCode: 'absenceNotExcused' },
        );
    }
};

const createBooking = async (scope, { studentId, absence, classId, date }) => {
    const { db, clock, transaction } = scope;
    const student = await requireAcademyDocument(scope, 'students', studentId);
    const classSession = await requireAcademyDocument(scope, 'classSessions', classId);
    assertStudentActive(student);
    await assertExcusedAbsence(scope, student, absence);

    const makeUpForId = getAttendanceId({ ...absence, studentId });
    const [earlierBooking] = await readAcademyCollection(scope, 'attendance', [
        'makeUpForId',
        '==',
        makeUpForId,
    ]);
    // A booking leaves the roster when its class is cancelled, moved or deleted.
    const isBooked = earlierBooking && (await findRosterRow(scope, student, earlierBooking));
    const slotRefusal = getMakeUpRefusal({
        student,
        classSession,
        date,
        today: getToday(clock),
        students: await readEnrolledStudents(scope, classId, date),
        attendanceRows: await readAcademyCollection(scope, 'attendance', ['date', '==', date]),
        cancellations: await readCancellationsFrom(scope, date),
    });
    const errorCode = isBooked ? 'makeUpAlreadyBooked' : slotRefusal;
    if (errorCode) {
        throw new HttpsError(
            'failed-precondition',
            `studentId=${studentId} cannot be booked into classId=${classId} on date=${date}`,
            { errorCode, title: classSession.title },
        );
    }

    const row = {
        ...createAttendanceRow({ classSession, student, date, kind: 'makeUp' }),
        makeUpForId,
    };
    if (earlierBooking) {
        transaction.delete(db.doc(`attendance/${earlierBooking.id}`));
    }
    transaction.set(db.doc(`attendance/${row.id}`), row);
    return row;
};

export const bookMakeUp = defineCallable({
    access: STAFF_ROLES,
    schema: bookMakeUpSchema,
    handle: async (input, context) => {
        const row = await runAcademyTransaction(context, input.academyId, (scope) =>
            createBooking(scope, input),
        );
        await notifyMakeUp(context, 'makeUpBooked', row);
    },
});
