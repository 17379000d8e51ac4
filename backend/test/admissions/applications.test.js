import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS, getCurrentInstant } from '@madang/domain/dates';
import { generateId } from '@madang/domain/ids';
import { buildApplicationForm, buildShuttleRoute } from '@madang/domain/test/builders';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import { createTestAcademy } from '../support/academy.js';
import { assertFields, assertRefusal, getOutcome } from '../support/assertions.js';
import { createTestBackend, readDocument } from '../support/backend.js';

let academy;
let piano;

beforeEach(async () => {
    academy = await createTestAcademy();
    piano = await academy.addClassSession({ title: 'Piano A', capacity: 10 });
});

const submitApplication = async ({
    user = null,
    id = generateId(),
    hasConsent = true,
    ...form
} = {}) => {
    const input = {
        id,
        joinCode: academy.joinCode,
        hasConsent,
        application: buildApplicationForm(form),
    };
    return { id, ...(await academy.callFunction(user, 'submitApplication', input)) };
};
const approveApplication = (applicationId, overrides) =>
    academy.callAsOperator('approveApplication', {
        applicationId,
        classIds: [piano.id],
        hasContacted: true,
        ...overrides,
    });
const rejectApplication = (applicationId, overrides) =>
    academy.callAsOperator('rejectApplication', {
        applicationId,
        rejectReason: 'No seats',
        hasContacted: true,
        ...overrides,
    });
const fillPianoClass = () =>
    Promise.all(times(10, () => academy.addStudent({ classIds: [piano.id] })));

test('stores a submitted application with its reference and consent', async () => {
    const { id, ref } = await submitApplication();

    assertFields(await readDocument('applications', id), {
        ...buildApplicationForm(),
        academyId: academy.id,
        ref,
        status: 'submitted',
        consent: { version: 1, agreedAt: getCurrentInstant(academy.clock) },
    });
});

test('notifies the operator once of a retried submission', async () => {
    const result = await submitApplication({ childName: 'Arin Song' });

    assert.deepEqual(await submitApplication({ id: result.id, childName: 'Arin Song' }), result);
    assert.deepEqual(await academy.listInbox(academy.operator, 'body'), [
        'Arin Song applied for Piano.',
    ]);
});

for (const [errorCode, overrides] of [
    ['consentRequired', { hasConsent: false }],
    ['pickupAddressRequired', { needsShuttle: true, pickupAddress: ' ' }],
    ['birthDateOutOfRange', { birthDate: '2007-01-01' }],
    ['unknownProgram', { program: 'Chess' }],
]) {
    test(`stores nothing on ${errorCode}`, async () => {
        await assertRefusal(submitApplication(overrides), errorCode);

        assert.deepEqual(await academy.listDocuments('applications'), []);
    });
}

test('suggests the matching class with the lowest fill ratio', async () => {
    const emptyClass = await academy.addClassSession({ start: '16:00', end: '17:00' });
    await academy.addStudent({ classIds: [piano.id] });

    const { id } = await submitApplication();

    assert.equal((await readDocument('applications', id)).suggestion.classId, emptyClass.id);
});

test('recomputes the suggestion after an edit', async () => {
    const art = await academy.addClassSession({ program: 'Art' });
    const { id } = await submitApplication({ program: 'Piano' });

    const application = buildApplicationForm({ program: 'Art' });
    await academy.callAsOperator('updateApplication', { applicationId: id, application });

    assert.equal((await readDocument('applications', id)).suggestion.classId, art.id);
});

test('clears a suggestion whose class has filled', async () => {
    const { id } = await submitApplication();
    await fillPianoClass();

    await academy.callAsOperator('refreshSuggestion', { applicationId: id });

    assertFields(await readDocument('applications', id), { suggestion: null });
});

test('approves into several classes and a stop, and links no guardian', async () => {
    const classIds = [piano.id, (await academy.addClassSession({ weekday: 4 })).id];
    const route = await academy.addDocument('shuttleRoutes', buildShuttleRoute());
    const shuttleStopId = route.stops[0].id;
    const { id } = await submitApplication();

    const { studentId } = await approveApplication(id, { classIds, shuttleStopId });

    assertFields(await readDocument('students', studentId), {
        name: 'Arin Song',
        classIds,
        shuttleStopId,
        guardianIds: [],
        contacts: [{ name: 'Hyejin Moon', phone: '01000000142', guardianId: null }],
    });
});

test('shows an approval and its invite to the holder of the statusToken', async () => {
    const { id, statusToken } = await submitApplication();

    const { inviteCode, studentId } = await approveApplication(id);

    const [invite] = await academy.listDocuments('invites');
    const status = await readDocument('applicationStatuses', statusToken);
    assertFields(invite, { inviteCode, role: 'parent', studentIds: [studentId] });
    assertFields(status, { status: 'approved', inviteCode });
});

const approveNewApplication = async () => {
    const { id, statusToken } = await submitApplication();
    await approveApplication(id);
    const [invite] = await academy.listDocuments('invites');
    const readStatusCode = async () =>
        (await readDocument('applicationStatuses', statusToken)).inviteCode;
    return { invite, readStatusCode };
};

test('removes the code of a revoked invite from the status', async () => {
    const { invite, readStatusCode } = await approveNewApplication();
    await academy.callAsOperator('revokeInvite', { inviteId: invite.id });

    await academy.deliverChange('syncStatusInvite', {
        before: invite,
        after: await readDocument('invites', invite.id),
    });

    assert.equal(await readStatusCode(), null);
});

test('keeps the code on the status until the invite expires', async () => {
    const { invite, readStatusCode } = await approveNewApplication();
    academy.clock.advanceTime(13 * DAY_MS);

    await academy.functions.clearExpiredStatusInvites.run();

    assert.equal(await readStatusCode(), invite.inviteCode);
});

test('removes the code of an expired invite from the status', async () => {
    const { readStatusCode } = await approveNewApplication();
    academy.clock.advanceTime(14 * DAY_MS);

    await academy.functions.clearExpiredStatusInvites.run();

    assert.equal(await readStatusCode(), null);
});

test('shows a rejection and its reason to the holder of the statusToken', async () => {
    const { id, statusToken } = await submitApplication();

    await rejectApplication(id, { rejectReason: 'Too young' });

    const status = await readDocument('applicationStatuses', statusToken);
    assertFields(status, { status: 'rejected', rejectReason: 'Too young', inviteCode: null });
});

test('refuses a rejection without a reason', async () => {
    const { id } = await submitApplication();

    await assertRefusal(rejectApplication(id, { rejectReason: ' ' }), 'required');
});

test('leaves the application unchanged when the class is full', async () => {
    await fillPianoClass();
    const { id } = await submitApplication();
    const application = await readDocument('applications', id);

    await assertRefusal(approveApplication(id), 'classFull', { title: 'Piano A' });

    assert.deepEqual(await readDocument('applications', id), application);
});

test('enrolls one child on twenty concurrent approvals for one seat', async () => {
    const classIds = [(await academy.addClassSession({ capacity: 1 })).id];
    const applications = await Promise.all(times(20, () => submitApplication()));
    // Each instance queues its own approvals, so only two instances race in Firestore.
    const instances = [createTestBackend(), createTestBackend()];

    const outcomes = await Promise.all(
        applications.map(({ id: applicationId }, index) => {
            const { callFunction } = instances[index % instances.length];
            const input = { academyId: academy.id, applicationId, classIds, hasContacted: true };
            return getOutcome(callFunction(academy.operator, 'approveApplication', input));
        }),
    );

    assert.deepEqual(countBy(outcomes), { succeeded: 1, classFull: 19 });
    assert.equal((await academy.listDocuments('students')).length, 1);
});

for (const [decision, decideApplication, notificationType] of [
    ['an approval', approveApplication, 'applicationApproved'],
    ['a rejection', rejectApplication, 'applicationRejected'],
]) {
    test(`accepts ${decision} only once the applicant is contacted`, async () => {
        const { id } = await submitApplication();
        await assertRefusal(decideApplication(id, { hasContacted: false }), 'contactRequired');

        await academy.callAsOperator('markApplicationContacted', { applicationId: id });

        await assert.doesNotReject(decideApplication(id, { hasContacted: false }));
    });

    test(`treats ${decision} as final`, async () => {
        const { id } = await submitApplication();

        await decideApplication(id);

        await assertRefusal(approveApplication(id), 'applicationDecided');
        await assertRefusal(rejectApplication(id), 'applicationDecided');
    });

    test(`sends ${decision} to the inbox of a signed-in parent of another academy`, async () => {
        const { parent, listInbox } = await createTestAcademy();
        const { id } = await submitApplication({ user: parent });

        await decideApplication(id);

        assert.deepEqual(await listInbox(parent), [notificationType]);
    });
}

test('deletes an application with its status and notifications', async () => {
    const { id } = await submitApplication();

    await academy.callAsOperator('deleteApplication', { applicationId: id });

    for (const collection of ['applications', 'applicationStatuses', 'notifications']) {
        assert.deepEqual(await academy.listDocuments(collection), []);
    }
});
