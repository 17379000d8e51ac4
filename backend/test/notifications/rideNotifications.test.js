import assert from 'node:assert/strict';
import { test } from 'node:test';

import { combineDateAndTime, getCurrentInstant } from '@madang/domain/dates';
import { getRideChanges } from '@madang/domain/shuttle/rides';
import { TUESDAY } from '@madang/domain/test/builders';
import { createManualClock } from '@madang/domain/test/clock';
import { getApp } from 'firebase-admin/app';

import { createInboxPushSender } from '../../src/notifications/createInboxPushSender.js';
import { createTestAcademy } from '../support/academy.js';
import { projectId } from '../support/backend.js';
import { createFakePushSender } from '../support/createFakePushSender.js';
import { captureLogs } from '../support/logs.js';

/** Returns the change that a tap on `state` at `time` makes to the ride event `before`. */
const buildChange = (before, state, time) => {
    const mark = { state, at: combineDateAndTime(TUESDAY, time), by: before.by };
    return { before, after: { ...before, ...getRideChanges(before, mark) } };
};

/** Returns an academy with the undelivered `boarding` of its parent's child at 14:40. */
const createBoarding = async (services) => {
    const academy = await createTestAcademy(services);
    const rideEvent = await academy.addRideEvent({ student: await academy.addStudent() });
    return {
        ...academy,
        boarding: buildChange(rideEvent, 'onBoard', '14:40'),
        deliverRideChange: (change) => academy.deliverChange('notifyRideChange', change),
        listParentInbox: (field) => academy.listInbox(academy.parent, field),
        updateParent: (changes) => academy.addMember({ ...academy.parent, ...changes }),
    };
};

for (const [locale, state, expectedBody] of [
    ['en', 'onBoard', /^Doyun Kim boarded Route 1 at 14:41\.$/],
    ['en', 'absent', /^Doyun Kim was marked absent from Route 1 at 14:41\.$/],
    ['ko', 'onBoard', /Doyun.*14:41에.*탔어요/],
]) {
    test(`names the child and the tap time of ${state} in the locale ${locale}`, async () => {
        const { boarding, deliverRideChange, listParentInbox, updateParent } =
            await createBoarding();
        await updateParent({ locale });

        await deliverRideChange(buildChange(boarding.before, state, '14:41'));

        const [body] = await listParentInbox('body');
        assert.match(body, expectedBody);
    });
}

test('sends a correction for an undo', async () => {
    const { boarding, deliverRideChange, listParentInbox } = await createBoarding();

    await deliverRideChange(buildChange(boarding.after, 'waiting', '14:41'));

    assert.deepEqual(await listParentInbox(), ['rideCorrected']);
});

test('sends nothing when the state is unchanged', async () => {
    const { boarding, deliverRideChange, listParentInbox } = await createBoarding();
    const before = boarding.after;

    await deliverRideChange({ before, after: { ...before, previousState: null } });

    assert.deepEqual(await listParentInbox(), []);
});

test('notifies and pushes once for a redelivered event', async () => {
    const { boarding, deliverRideChange, listParentInbox, pushSender } = await createBoarding();

    await Promise.all([deliverRideChange(boarding), deliverRideChange(boarding)]);

    assert.deepEqual(await listParentInbox(), ['rideOnBoard']);
    assert.equal(pushSender.sends.length, 1);
});

test('orders the inbox by tap time when events are reordered', async () => {
    const { boarding, deliverRideChange, listParentInbox, clock } = await createBoarding();

    await deliverRideChange(buildChange(boarding.after, 'droppedOff', '14:55'));
    clock.advanceTime(1000);
    await deliverRideChange(boarding);

    assert.deepEqual(await listParentInbox(), ['rideOnBoard', 'rideDroppedOff']);
});

for (const [shuttle, expectedTokens] of [
    [true, ['device-token']],
    [false, []],
]) {
    test(`writes the inbox entry, and pushes to [${expectedTokens}], when the toggle is ${shuttle}`, async () => {
        const academy = await createBoarding();
        await academy.updateParent({
            pushToken: 'device-token',
            notificationSettings: { shuttle },
        });

        await academy.deliverRideChange(academy.boarding);

        const tokens = academy.pushSender.sends.map(({ pushToken }) => pushToken);
        assert.deepEqual(tokens, expectedTokens);
        assert.deepEqual(await academy.listParentInbox(), ['rideOnBoard']);
    });
}

for (const [behavior, options] of [
    ['fails', { error: new Error('Unavailable') }],
    ['never responds', { delay: new Promise(() => {}) }],
]) {
    test(`completes with the inbox entry when the sender ${behavior}`, async (testContext) => {
        captureLogs(testContext);
        const academy = await createBoarding({ pushSender: createFakePushSender(options) });

        await academy.deliverRideChange(academy.boarding);

        assert.deepEqual(await academy.listParentInbox(), ['rideOnBoard']);
    });
}

test('stamps pushedAt with the built-in sender', async () => {
    const clock = createManualClock();
    const pushSender = createInboxPushSender({ app: getApp(projectId), clock });
    const { boarding, deliverRideChange, listParentInbox } = await createBoarding({ pushSender });

    await deliverRideChange(boarding);

    assert.deepEqual(await listParentInbox('pushedAt'), [getCurrentInstant(clock)]);
});
