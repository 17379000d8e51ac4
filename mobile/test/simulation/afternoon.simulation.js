import { setTimeout as delay } from 'node:timers/promises';

import { createRandom } from '@madang/dev/seed/random';
import { toInstant } from '@madang/domain/dates';
import { buildAttendanceRow, buildRideEvent, buildShuttleRun } from '@madang/domain/test/builders';
import { waitFor } from '@testing-library/react-native';
import countBy from 'lodash/countBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { createInboxPushGateway } from '../../src/api/pushGateway';
import { buildAttendanceEntry, buildRideEntry } from '../../src/queue/entries';
import { createTestAcademy, TODAY } from '../support/academy';
import { startClient } from '../support/client';

const STAFF_COUNT = 5;
const CHILDREN_PER_STAFF = 20;
const STEP_INTERVAL_MS = 100;
const SETTLE_OPTIONS = { timeout: 300_000, interval: 2000 };

const random = createRandom(20_270_309);

/** Returns a parent's client, offline at first, with the ids of the alerts that it receives. */
const startParent = async (academy) => {
    const parent = await academy.addMember({ role: 'parent' });
    const client = await startClient(parent);
    await client.setOnline(false);
    const alertIds = [];
    createInboxPushGateway(client).onMessage(({ id }) => alertIds.push(id));
    return { ...client, authUserId: parent.authUserId, alertIds };
};

/** Returns an instructor's client, and the `taps` that board, drop off and mark each child of `parents`. */
const startInstructor = async (academy, parents) => {
    const instructor = await academy.addMember({ role: 'instructor' });
    const by = instructor.authUserId;
    const classSession = await academy.addClassSession({ instructorId: by });
    const run = await academy.addDocument(
        'shuttleRuns',
        buildShuttleRun({ date: TODAY, startedAt: toInstant(Date.now()), attendantId: by }),
    );
    const client = await startClient(instructor);
    const taps = [];

    for (const { authUserId } of parents) {
        const student = await academy.addStudent({
            guardianIds: [authUserId],
            classIds: [classSession.id],
        });
        const rideEvent = await academy.addDocument('rideEvents', buildRideEvent({ run, student }));
        taps.push(
            () => buildRideEntry(client.queue, rideEvent, { state: 'onBoard', by }),
            () => buildRideEntry(client.queue, rideEvent, { state: 'droppedOff', by }),
            () =>
                buildAttendanceEntry(
                    client.queue,
                    buildAttendanceRow({ classSession, student, date: TODAY }),
                    'present',
                ),
        );
    }
    return { ...client, taps };
};

/** Loses a share of the responses to marks, after the server has applied them. */
const loseResponses = () => {
    const sendRequest = global.fetch;
    return jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
        const response = await sendRequest(url, options);
        if (url.endsWith('saveAttendanceMarks') && random.drawFraction() < 0.1) {
            throw new TypeError('Network request failed');
        }
        return response;
    });
};

test('5 staff phones and 100 parents with random disconnections end with every mark stored and each notification once', async () => {
    loseResponses();
    const academy = await createTestAcademy();
    const parents = [];
    const instructors = [];
    for (let staffIndex = 0; staffIndex < STAFF_COUNT; staffIndex += 1) {
        const classParents = await Promise.all(
            times(CHILDREN_PER_STAFF, () => startParent(academy)),
        );
        parents.push(...classParents);
        instructors.push(await startInstructor(academy, classParents));
    }

    while (instructors[0].taps.length > 0) {
        for (const { queue, taps, setOnline } of instructors) {
            await queue.addEntries([taps.shift()()]);
            await setOnline(random.drawFraction() < 0.7);
            await random.drawItem(parents).setOnline(random.drawFraction() < 0.25);
            await delay(STEP_INTERVAL_MS);
        }
    }
    await Promise.all(instructors.map(({ setOnline }) => setOnline(true)));

    const countField = async (collectionName, field) =>
        countBy(await academy.listDocuments(collectionName), field);
    await waitFor(
        async () =>
            expect(await countField('notifications', 'type')).toEqual({
                rideOnBoard: 100,
                rideDroppedOff: 100,
                attendancePresent: 100,
            }),
        SETTLE_OPTIONS,
    );
    expect(uniq(Object.values(await countField('notifications', 'recipientId')))).toEqual([3]);
    expect(await countField('rideEvents', 'state')).toEqual({ droppedOff: 100 });
    expect(await countField('attendance', 'state')).toEqual({ present: 100 });
    expect(instructors.flatMap(({ queue }) => queue.store.getState().entries)).toEqual([]);
    expect(uniq(Object.values(countBy(parents.flatMap(({ alertIds }) => alertIds))))).toEqual([1]);
}, 600_000);
