import assert from 'node:assert/strict';
import { test } from 'node:test';

import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

import { readRosterFile } from '../../src/roster/readRosterFile.js';
import { buildRosterRows, encodeCp949, toKoreanCsv } from '../support/rosters.js';

const HEADER = ['이름', '생년월일', '보호자', '연락처', '수강료'];
const FIRST_RECORD = ['오하람', '2016-08-21', '류가영', '010-0000-0201', '120,000'];
// 똠 is in CP949 but not in EUC-KR.
const SECOND_RECORD = ['배똠', '2019-02-07', '배성민', '010-0000-0202', '95,000'];
const TABLE = [HEADER, FIRST_RECORD, SECOND_RECORD];
const EXPECTED_RESULT = {
    rows: [
        {
            name: '오하람',
            birthDate: '2016-08-21',
            parentName: '류가영',
            parentPhone: '01000000201',
            monthlyFeeKrw: 120_000,
        },
        {
            name: '배똠',
            birthDate: '2019-02-07',
            parentName: '배성민',
            parentPhone: '01000000202',
            monthlyFeeKrw: 95_000,
        },
    ],
    errors: [],
};
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

const toCsv = (table, options) => Buffer.from(Papa.unparse(table, options));

const replaceHeader = (header) => toCsv(TABLE.with(0, header));

const EQUIVALENT_FILES = {
    'UTF-8': toCsv(TABLE),
    'a byte order mark': Buffer.from(`\uFEFF${Papa.unparse(TABLE)}`),
    CP949: encodeCp949(Papa.unparse(TABLE)),
    'UTF-16 and tabs': Buffer.from(`\uFEFF${Papa.unparse(TABLE, { delimiter: '\t' })}`, 'utf16le'),
    'decomposed Hangul': Buffer.from(Papa.unparse(TABLE).normalize('NFD')),
    'mixed line ends': Buffer.from(Papa.unparse(TABLE).replace(/\r(?=\n배)/, '')),
    'semicolons and a title': toCsv([['원생 명단'], [], ...TABLE], { delimiter: ';' }),
    'empty rows and a total': toCsv([
        HEADER,
        [],
        FIRST_RECORD,
        ['', ''],
        SECOND_RECORD,
        ['합계', '', '', '', '215,000'],
    ]),
    'a repeated header': toCsv([HEADER, FIRST_RECORD, HEADER, SECOND_RECORD]),
    'reversed columns': toCsv(TABLE.map((cells) => cells.toReversed())),
    'English headers': replaceHeader([
        'STUDENT NAME',
        'Date of birth',
        'guardian',
        'Parent_Phone',
        'Fee (KRW)',
    ]),
    'a student phone column': toCsv([
        [...HEADER.with(3, '학부모 연락처'), '휴대폰'],
        [...FIRST_RECORD, '010-0000-0999'],
        SECOND_RECORD,
    ]),
};

for (const [description, bytes] of Object.entries(EQUIVALENT_FILES)) {
    test(`reads a text file with ${description}`, async () => {
        assert.deepEqual(await readRosterFile(bytes, 'roster.CSV'), EXPECTED_RESULT);
    });
}

test('reads the date and number cells of the sheet that holds the roster', async () => {
    const dateCell = { value: new Date('2016-08-21'), format: 'yyyy-mm-dd' };
    const bytes = await writeExcelFile([
        { sheet: 'Notes', data: [['Updated in March']] },
        {
            sheet: 'Roster',
            data: [
                HEADER,
                ['오하람', dateCell, '류가영', 1000000201, 120_000],
                ['배똠', 190207, '배성민', 1000000202, 95_000],
            ],
        },
    ]).toBuffer();

    assert.deepEqual(await readRosterFile(bytes, 'roster.xlsx'), EXPECTED_RESULT);
});

test('numbers an error as the spreadsheet does, and keeps the valid rows', async () => {
    const bytes = toCsv([
        ['원생 명단'],
        HEADER,
        FIRST_RECORD,
        [],
        SECOND_RECORD.with(3, '010-000'),
    ]);

    assert.deepEqual(await readRosterFile(bytes, 'roster.csv'), {
        rows: [EXPECTED_RESULT.rows[0]],
        errors: [{ rowNumber: 5, field: 'parentPhone', reason: 'invalidPhone' }],
    });
});

for (const [description, header] of [
    ['absent', HEADER.with(3, '메모')],
    ['repeated', HEADER.with(4, '연락처')],
]) {
    test(`reports a required column whose header is ${description}`, async () => {
        const { errors } = await readRosterFile(replaceHeader(header), 'roster.csv');

        assert.deepEqual(errors, [{ rowNumber: 1, field: 'parentPhone', reason: 'missingColumn' }]);
    });
}

test('reads 5,000 rows', async () => {
    const rows = buildRosterRows(5000);

    assert.deepEqual(await readRosterFile(toKoreanCsv(rows), 'roster.csv'), { rows, errors: [] });
});

for (const [fileName, bytes, reason, rowNumber = null] of [
    ['large.csv', Buffer.alloc(5 * 1024 * 1024 + 1), 'fileTooLarge'],
    ['long.csv', toKoreanCsv(buildRosterRows(5001)), 'tooManyRows'],
    ['old.xls', COMPOUND_FILE_SIGNATURE, 'legacyWorkbook'],
    ['encrypted.xlsx', COMPOUND_FILE_SIGNATURE, 'protectedWorkbook'],
    ['truncated.xlsx', Buffer.from('PK'), 'unreadableFile'],
    ['roster.pdf', Buffer.from('%PDF'), 'unreadableFile'],
    ['empty.csv', Buffer.alloc(0), 'noRows'],
    ['header.csv', toCsv([HEADER]), 'noRows'],
    ['quote.csv', Buffer.from(`${HEADER}\n"오하람,2016-08-21`), 'unmatchedQuote', 2],
]) {
    test(`refuses ${fileName} with ${reason}`, async () => {
        assert.deepEqual(await readRosterFile(bytes, fileName), {
            rows: [],
            errors: [{ rowNumber, field: null, reason }],
        });
    });
}
