import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { addDays } from '@madang/domain/dates';
import times from 'lodash/times.js';
import Papa from 'papaparse';

const SURNAMES = '김이박최정강조윤장임';
const GIVEN_NAMES =
    '도윤 수아 지호 하은 시우 서아 예준 유나 민준 지안 주원 채원 건우 다은 우진 소율 선우 아린'.split(
        ' ',
    );

/** The WHATWG encoding `euc-kr` is CP949, in which Korean Excel saves a CSV file. */
export const encodeCp949 = createMultibyteEncoder('euc-kr');

/** Returns `rowCount` distinct roster rows. Each pair of consecutive rows are siblings. */
export const buildRosterRows = (rowCount) =>
    times(rowCount, (index) => {
        const familyIndex = Math.floor(index / 2);
        const surname = SURNAMES[familyIndex % SURNAMES.length];
        return {
            name: surname + GIVEN_NAMES[index % GIVEN_NAMES.length],
            birthDate: addDays('2020-12-31', -index),
            parentName: `${surname}현우`,
            parentPhone: `010${String(familyIndex).padStart(8, '0')}`,
            monthlyFeeKrw: 150_000,
        };
    });

export const toKoreanCsv = (rows) =>
    encodeCp949(
        Papa.unparse([
            ['이름', '생년월일', '보호자', '연락처', '수강료'],
            ...rows.map(Object.values),
        ]),
    );
