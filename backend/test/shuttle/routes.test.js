import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { buildShuttleRoute } from '@madang/domain/test/builders';

import { createTestAcademy } from '../support/academy.js';
import { assertRefusal } from '../support/assertions.js';

let academy;
let route;

beforeEach(async () => {
    academy = await createTestAcademy();
    route = await academy.addDocument('shuttleRoutes', buildShuttleRoute());
});

const saveRoute = (changes) =>
    academy.callAsOperator('saveShuttleRoute', { route: { ...route, ...changes } });
const deleteRoute = () => academy.callAsOperator('deleteShuttleRoute', { routeId: route.id });

test('stores a route with its stops in order', async () => {
    await saveRoute({ name: 'North', stops: route.stops.toReversed() });

    assert.deepEqual(await academy.listDocuments('shuttleRoutes'), [{ ...route, name: 'North' }]);
});

for (const field of ['shuttleStopId', 'toHomeStopId']) {
    test(`refuses to remove a stop that is in use as ${field}, and names its students`, async () => {
        const [usedStop, otherStop] = route.stops;
        await academy.addStudent({ name: 'Haeun Lee', [field]: usedStop.id });

        await assertRefusal(saveRoute({ stops: [otherStop] }), 'stopInUse', { names: 'Haeun Lee' });
        await assertRefusal(deleteRoute(), 'stopInUse', { names: 'Haeun Lee' });
    });
}

const assignStop = (student, stopId, routeChanges) =>
    academy.callAsOperator('saveShuttleRoute', {
        route: { ...route, ...routeChanges },
        stopAssignments: [{ studentId: student.id, stopId }],
    });

test('removes a stop whose student is moved in the same call', async () => {
    const [removedStop, keptStop] = route.stops;
    const student = await academy.addStudent({ shuttleStopId: removedStop.id });

    await assignStop(student, keptStop.id, { stops: [keptStop] });

    assert.deepEqual(await academy.listDocuments('students'), [
        { ...student, shuttleStopId: keptStop.id },
    ]);
});

test('refuses to assign a stop that the route lacks', async () => {
    await assertRefusal(assignStop(await academy.addStudent(), 'otherStop'), 'invalidInput');
});

test('refuses to assign a stop to a withdrawn student', async () => {
    const student = await academy.addStudent({ status: 'withdrawn' });

    await assertRefusal(assignStop(student, route.stops[0].id), 'studentWithdrawn');
});

test('deletes a route that no student uses', async () => {
    await deleteRoute();

    assert.deepEqual(await academy.listDocuments('shuttleRoutes'), []);
});
