import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TUESDAY } from '@madang/domain/test/builders';

import { createRowParser } from '../../src/roster/cells.js';

const parseRow = createRowParser(TUESDAY);

const ACCEPTED_TEXTS = [
    ['birthDate', '2018-05-14', ['2018.5.14', '2018. 5. 14.', '2018년 5월 14일', '2018/05/14']],
    ['birthDate', '2018-05-14', ['20180514', '180514', '18.05.14', '43234', '２０１８-05-14']],
    ['birthDate', '2018-05-14', ['14/05/2018', '5/14/18', '14 May 2018', '2018-05-14 0:00']],
    ['birthDate', '2009-05-14', ['90514']],
    ['birthDate', '1985-05-14', ['850514']],
    [
        'parentPhone',
        '01000000117',
        ['010 0000 0117', '1000000117', '+82 10-0000-0117', '="01000000117"'],
    ],
    [
        'monthlyFeeKrw',
        155_000,
        ['155,000원', '₩155000', '\\155,000', '15.5만원', '15만 5천원', '1.55E+05'],
    ],
    ['monthlyFeeKrw', undefined, ['', '-', '0']],
    ['billingDay', 25, ['25', '25일', '매월 25일', '25th']],
    ['billingDay', 31, ['말일']],
];

const REFUSED_TEXTS = [
    ['name', 'required', ['', '-']],
    ['birthDate', 'invalidDate', ['2019-02-30', '5월 14일', '2018', 'unknown']],
    ['birthDate', 'ambiguousDate', ['03/04/2019', '03.04.2019', '18/05/14', '40101']],
    ['birthDate', 'birthDateNotPast', ['2081-05-14']],
    ['parentPhone', 'invalidPhone', ['010-000', '02-000-0117', '1.01E+09']],
    ['monthlyFeeKrw', 'ambiguousAmount', ['15', '150.000']],
    ['monthlyFeeKrw', 'invalidAmount', ['-150000', '#REF!', '15~18만', '20,000,000']],
    ['billingDay', 'invalidBillingDay', ['32', '월초']],
];

const parseCell = (field, text) => {
    const { row, errors } = parseRow({ [field]: text });
    return { value: row[field], reason: errors.find((error) => error.field === field)?.reason };
};

for (const [field, value, texts] of ACCEPTED_TEXTS) {
    for (const text of texts) {
        test(`reads ${field}="${text}" as ${value}`, () => {
            assert.deepEqual(parseCell(field, text), { value, reason: undefined });
        });
    }
}

for (const [field, reason, texts] of REFUSED_TEXTS) {
    for (const text of texts) {
        test(`refuses ${field}="${text}" with ${reason}`, () => {
            assert.deepEqual(parseCell(field, text), { value: undefined, reason });
        });
    }
}
