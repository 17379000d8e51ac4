import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fields from '../src/fields.js';

for (const [schemaName, text, expected] of [
    ['phoneSchema', '010-0000 0142', '01000000142'],
    ['phoneSchema', '+82 10-0000-0142', '01000000142'],
    ['phoneSchema', '+82 (0)10 0000 0142', '01000000142'],
    ['joinCodeSchema', ' ab1 2cd ', 'AB12CD'],
    ['inviteCodeSchema', 'abcd-2345-efgh', 'ABCD2345EFGH'],
    ['nameSchema', ' 김도윤 '.normalize('NFD'), '김도윤'],
    ['typedDateSchema', '20190514', '2019-05-14'],
    ['typedDateSchema', '2019. 5. 14.', '2019-05-14'],
    ['instantSchema', '2027-03-09T15:00:00+09:00', '2027-03-09T06:00:00.000Z'],
]) {
    test(`${schemaName} normalizes "${text}"`, () => {
        assert.equal(fields[schemaName].parse(text), expected);
    });
}

for (const id of ['', 'a/b', '..', '__name__']) {
    test(`idSchema refuses "${id}", which is not a document id`, () => {
        assert.equal(fields.idSchema.safeParse(id).success, false);
    });
}
