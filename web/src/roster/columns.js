import { toMatchKey } from '@madang/domain/roster/labels';
import { REQUIRED_ROSTER_FIELDS } from '@madang/domain/roster/schemas';
import mapValues from 'lodash/mapValues.js';

const STUDENT_WORDS = [
    '원생',
    '학생',
    '수강생',
    '회원',
    '관원',
    '아동',
    '자녀',
    'student',
    'child',
];
const GUARDIAN_WORDS = ['보호자', '학부모', '부모', '부모님', '어머니', 'guardian', 'parent'];
const NAME_WORDS = ['이름', '성명', '성함', 'name', 'fullname'];
const PHONE_WORDS =
    '휴대폰 휴대폰번호 휴대전화 핸드폰 핸드폰번호 연락처 전화번호 전화 mobile mobilenumber phone phonenumber contact tel'.split(
        ' ',
    );

const combineWords = (prefixes, suffixes) =>
    prefixes.flatMap((prefix) => suffixes.map((suffix) => prefix + suffix));

/** The match keys of each field's headers, most specific first. */
const HEADER_KEYS = {
    name: [...combineWords(STUDENT_WORDS, [...NAME_WORDS, '명', '']), ...NAME_WORDS],
    birthDate: ['생년월일', '생일', '출생일', 'birthdate', 'dateofbirth', 'birthday', 'dob'],
    parentName: combineWords(GUARDIAN_WORDS, [...NAME_WORDS, '명', '']),
    parentPhone: [...combineWords(GUARDIAN_WORDS, [...PHONE_WORDS, '번호']), ...PHONE_WORDS],
    classes: ['수업', '수업명', '수강반', '반', '반명', '반이름', '클래스', 'classes', 'class'],
    monthlyFeeKrw: [
        ...combineWords(['월', ''], ['수강료', '교습비', '교육비', '학원비', '원비', '회비']),
        ...combineWords(['monthly', ''], ['feekrw', 'fee', 'tuition']),
    ],
    billingDay: ['납부일', '결제일', '청구일', '수납일', 'billingday', 'dueday', 'paymentday'],
    stop: ['정류장', '차량정류장', '승차장소', '탑승장소', '탑승지', 'shuttlestop', 'stop'],
};

/** Ignores a hint in parentheses, such as a unit or a date format. */
const toHeaderKey = (header) => toMatchKey(header.replace(/\([^()]*\)/g, ''));

/**
 * Returns the column index of each field in `headers`, or null. A header that occurs twice is
 * ambiguous, so its field stays unmapped until the operator chooses.
 */
export const detectMapping = (headers) => {
    const keys = headers.map(toHeaderKey);
    return mapValues(HEADER_KEYS, (fieldKeys) => {
        const key = fieldKeys.find((fieldKey) => keys.includes(fieldKey));
        return key && keys.indexOf(key) === keys.lastIndexOf(key) ? keys.indexOf(key) : null;
    });
};

export const listMissingFields = (mapping) =>
    REQUIRED_ROSTER_FIELDS.filter((field) => mapping[field] === null);
