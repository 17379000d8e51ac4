import assert from 'node:assert/strict';
import { test } from 'node:test';

import pickBy from 'lodash/pickBy.js';

import * as definitions from '../../src/definitions.js';
import { EVERYONE } from '../support/actors.js';
import { CALLABLES } from './callableTable.js';
import { createFixture } from './createFixture.js';

const CALLER_REFUSAL = /^(unauthenticated|permissionDenied|notAttendant)$/;
const FOREIGN_ID_REFUSAL = /^(notFound|permissionDenied|notOnRoster|absenceNotExcused)$/;

/** Refused calls change nothing, so they share these fixtures. */
const sharedFixture = await createFixture();
const foreignFixture = await createFixture();

/** Returns the `errorCode` of the call or of its first attendance mark, or 'succeeded'. */
const callAsActor = async ({ academy, actors }, actorName, name, input) => {
    try {
        const result = await academy.callAs(actors[actorName], name, input);
        return result?.results?.[0].errorCode ?? 'succeeded';
    } catch (error) {
        return error.details.errorCode;
    }
};

test('lists each callable', () => {
    const callableNames = Object.keys(pickBy({ ...definitions }, 'access'));

    assert.deepEqual(Object.keys(CALLABLES).sort(), callableNames.sort());
});

for (const [name, [allowedActors, buildInput = () => ({})]] of Object.entries(CALLABLES)) {
    test(`allows ${name} only to [${allowedActors}]`, async () => {
        for (const actorName of EVERYONE) {
            const isAllowed = allowedActors.includes(actorName);
            const fixture = isAllowed ? await createFixture() : sharedFixture;
            const input = buildInput({ ...fixture.ids, ...fixture.codes });

            const outcome = await callAsActor(fixture, actorName, name, input);

            const expectedOutcome = isAllowed ? /^succeeded$/ : CALLER_REFUSAL;
            assert.match(outcome, expectedOutcome, `actor=${actorName} has outcome=${outcome}`);
        }
    });

    const { ids } = sharedFixture;
    const inputText = JSON.stringify(buildInput(ids));
    for (const key of Object.keys(pickBy(ids, (id) => inputText.includes(`"${id}"`)))) {
        test(`refuses ${name} with the ${key} of another academy`, async () => {
            const input = buildInput({ ...ids, [key]: foreignFixture.ids[key] });

            const outcome = await callAsActor(sharedFixture, allowedActors.at(-1), name, input);

            assert.match(outcome, FOREIGN_ID_REFUSAL);
        });
    }
}
