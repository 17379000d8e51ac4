import { getCurrentInstant, toKoreaTime } from '@madang/domain/dates';

import { defineJob, EVERY_MINUTE } from '../core/defineJob.js';
import { findAcademyDocument, readDocuments } from '../core/documents.js';
import { processIndependently } from '../core/processIndependently.js';
import { runAcademyTransaction } from '../core/transactions.js';
import { notifyGuardians } from '../notifications/recipients.js';

const CONCURRENCY = 50;

const TYPES_BY_STATE = {
    present: 'attendancePresent',
    late: 'attendanceLate',
    absent: 'attendanceAbsent',
    excused: 'attendanceExcused',
    expected: 'attendanceCleared',
};

/** A mark that arrived since `row` was read keeps its own `notifyAt`. */
const recordNotifiedState = async (scope, row) => {
    const currentRow = await findAcademyDocument(scope, 'attendance', row.id);
    if (currentRow) {
        scope.transaction.update(scope.db.doc(`attendance/${row.id}`), {
            notifiedState: row.state,
            notifyAt: currentRow.notifyAt === row.notifyAt ? null : currentRow.notifyAt,
        });
    }
};

const notifyRowChange = async (context, row) => {
    const { id, academyId, studentId, classTitle, state, markedAt } = row;
    const student = await findAcademyDocument({ ...context, academyId }, 'students', studentId);
    const isNewState = state !== (row.notifiedState ?? 'expected');
    if (student && isNewState) {
        await notifyGuardians(context, student, {
            key: `attendance_${id}_${state}_${Date.parse(markedAt)}`,
            type: TYPES_BY_STATE[state],
            values: { classTitle, time: toKoreaTime(markedAt) },
            target: { type: 'childAttendance', id: studentId },
        });
    }
    await runAcademyTransaction(context, academyId, (scope) => recordNotifiedState(scope, row));
};

/** Each mark postpones its row's `notifyAt`, so states that staff cycle through are never sent. */
export const notifyAttendanceChanges = defineJob({
    schedule: EVERY_MINUTE,
    handle: async (context) => {
        const dueRows = await readDocuments(
            context.db
                .collection('attendance')
                .where('notifyAt', '<=', getCurrentInstant(context.clock)),
        );
        await processIndependently(dueRows, (row) => notifyRowChange(context, row), {
            concurrency: CONCURRENCY,
        });
    },
});
