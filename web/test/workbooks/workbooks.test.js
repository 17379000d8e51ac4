import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getMonthRange } from '@madang/domain/dates';
import { LANGUAGES } from '@madang/domain/languages';
import { planImport } from '@madang/domain/roster/planImport';
import {
    buildAbsenceReport,
    buildAttendanceRow,
    buildClassSession,
    buildInvoice,
    buildRideEvent,
    buildShuttleRoute,
    buildShuttleRun,
    buildStudent,
    buildTuitionPlan,
    TUESDAY,
} from '@madang/domain/test/builders';
import { createTranslator } from '@madang/domain/translation';
import map from 'lodash/map.js';
import pickBy from 'lodash/pickBy.js';
import zipObject from 'lodash/zipObject.js';
import readExcelFile from 'read-excel-file/universal';

import { MESSAGES } from '../../src/i18n/messages.js';
import { detectMapping } from '../../src/roster/columns.js';
import { readFileSheets } from '../../src/roster/readSheets.js';
import { extractTables, parseTable } from '../../src/roster/tables.js';
import { buildAttendanceSheets } from '../../src/workbooks/attendance.js';
import { buildLedgerSheets } from '../../src/workbooks/ledger.js';
import { listMonths, listQuarters } from '../../src/workbooks/periods.js';
import { buildRegisterSheets, buildTemplateSheets } from '../../src/workbooks/register.js';
import { buildShuttleLogSheets } from '../../src/workbooks/shuttleLog.js';
import { writeWorkbook } from '../../src/workbooks/workbook.js';

const classSessions = [2, 4].map((weekday) => buildClassSession({ weekday }));
const route = buildShuttleRoute();
const student = buildStudent({
    name: '=1+1',
    contacts: [{ name: 'Eunji Seo', phone: '01000000117', guardianId: null }],
    classIds: [classSessions[0].id],
    shuttleStopId: route.stops[1].id,
});
const academyData = {
    students: [student, buildStudent({ name: 'No contact' })],
    classSessions,
    shuttleRoutes: [route],
    tuitionPlans: [buildTuitionPlan({ student, monthlyFeeKrw: 150_000, billingDay: 10 })],
    today: TUESDAY,
};

const getOptions = (language = 'en') => ({
    t: createTranslator({ language, messages: MESSAGES }).t,
    language,
    today: TUESDAY,
    period: getMonthRange('2027-03'),
});

/** Writes `sheets` to a file, and returns each sheet's rows as their non-empty cells by header. */
const readRecords = async (sheets) =>
    (await readExcelFile(await writeWorkbook(sheets))).map(({ data: [headers, ...rows] }) =>
        rows.map((row) => pickBy(zipObject(headers, row), (value) => value !== null)),
    );

const uploadSheets = async (sheets) =>
    readFileSheets(await (await writeWorkbook(sheets)).arrayBuffer(), 'roster.xlsx');

const parseExportedRegister = async (language) => {
    const sheets = await uploadSheets(buildRegisterSheets(academyData, getOptions(language)));
    return parseTable(extractTables(sheets)[0], TUESDAY);
};

for (const language of LANGUAGES) {
    test(`recognizes every column of the template in language=${language}`, async () => {
        const [{ cells }] = await uploadSheets(buildTemplateSheets(getOptions(language)));

        assert.deepEqual(Object.values(detectMapping(cells[0])), [0, 1, 2, 3, 4, 5, 6, 7]);
    });

    test(`finds each student of a register in language=${language} already present`, async () => {
        const { entries } = planImport(await parseExportedRegister(language), academyData);

        assert.deepEqual(map(entries, 'status'), ['present', 'present']);
    });

    test(`restores a student from a register in language=${language}`, async () => {
        const { entries } = planImport(await parseExportedRegister(language), {
            ...academyData,
            students: [],
        });

        const [{ row, classIds, stopId }] = entries;
        const { classes, stop, ...values } = row;
        assert.deepEqual(values, {
            name: '=1+1',
            birthDate: student.birthDate,
            parentName: 'Eunji Seo',
            parentPhone: '01000000117',
            monthlyFeeKrw: 150_000,
            billingDay: 10,
        });
        assert.deepEqual([classIds, stopId], [student.classIds, student.shuttleStopId]);
    });
}

test('writes a phone and a name that starts with = as text', async () => {
    const [[record]] = await readRecords(buildRegisterSheets(academyData, getOptions()));

    assert.deepEqual([record.Name, record['Guardian phone']], ['=1+1', '010-0000-0117']);
});

test('lists withdrawn students on the second sheet of the register', async () => {
    const students = [buildStudent({ status: 'withdrawn' })];

    const sheets = await readRecords(
        buildRegisterSheets({ ...academyData, students }, getOptions()),
    );

    assert.deepEqual(map(sheets, 'length'), [0, 1]);
});

test('fills the attendance grid with marks and reported absences up to today', async () => {
    const documents = {
        ...academyData,
        attendance: [
            buildAttendanceRow({
                classSession: classSessions[0],
                student,
                date: '2027-03-02',
                state: 'late',
            }),
        ],
        absenceReports: [buildAbsenceReport({ studentId: student.id })],
        classCancellations: [],
    };

    const [records] = await readRecords(buildAttendanceSheets(documents, getOptions()));

    assert.deepEqual(records, [
        {
            Student: '=1+1',
            Class: 'Piano A',
            'Tue 2': 'Late',
            'Tue 9': 'Excused',
            Present: 0,
            Late: 1,
            Absent: 0,
            Excused: 1,
        },
    ]);
});

test('writes an anonymized payment to the ledger with its Korean date', async () => {
    const invoices = [
        buildInvoice({
            status: 'paid',
            studentName: null,
            paidAt: '2027-03-08T16:00:00.000Z',
            refundedKrw: 20_000,
        }),
    ];

    const [[record]] = await readRecords(buildLedgerSheets({ invoices }, getOptions()));

    assert.deepEqual(record, {
        Student: 'Deleted student',
        Month: '2027-03',
        Programs: 'Piano',
        'Due date': '2027-03-25',
        Status: 'Paid',
        Amount: 150_000,
        Paid: 150_000,
        Refunded: 20_000,
        Method: 'Cash',
        'Paid on': '2027-03-09',
        'Receipt no.': '2027-000001',
    });
});

test('writes the crew, checks, riders and Korean times to the shuttle log', async () => {
    const run = buildShuttleRun({ isVehicleEmpty: true, endedAt: `${TUESDAY}T06:00:00.000Z` });
    const rideEvents = [
        buildRideEvent({
            run,
            stop: route.stops[0],
            state: 'droppedOff',
            at: `${TUESDAY}T05:55:00.000Z`,
        }),
        buildRideEvent({ run, stop: route.stops[1], state: 'absent' }),
    ];

    const [[runRecord], [riderRecord]] = await readRecords(
        buildShuttleLogSheets({ shuttleRuns: [run], rideEvents }, getOptions()),
    );

    const sharedCells = {
        Date: TUESDAY,
        Route: 'Route 1',
        Direction: 'To academy',
        Started: '14:30',
    };
    assert.deepEqual(runRecord, {
        ...sharedCells,
        Ended: '15:00',
        Driver: 'Gildong Hong',
        Attendant: 'Sora Yoon',
        'Seat belts': 'Checked',
        'Vehicle empty': 'Checked',
        Riders: 1,
    });
    assert.deepEqual(riderRecord, {
        ...sharedCells,
        Student: 'Doyun Kim',
        Stop: 'Central Park',
        Status: 'Dropped off',
        Boarded: '14:30',
        'Dropped off': '14:55',
    });
});

test('lists the quarters of a range, newest first', () => {
    assert.deepEqual(listQuarters(listMonths('2026-11-20', '2027-02-01')), [
        { year: '2027', quarter: 1, period: { startDate: '2027-01-01', endDate: '2027-03-31' } },
        { year: '2026', quarter: 4, period: { startDate: '2026-10-01', endDate: '2026-12-31' } },
    ]);
});
