import assert from 'node:assert/strict';
import { test } from 'node:test';

import { combineDateAndTime } from '../../src/dates.js';
import { overlayRideMarks } from '../../src/shuttle/overlay.js';
import { buildRideEvent, TUESDAY } from '../support/builders.js';

const buildMark = (rideEvent, state, time) => ({
    rideEventId: rideEvent.id,
    state,
    at: combineDateAndTime(TUESDAY, time),
});

test('applies queued marks to a queued rider in order', () => {
    const rider = buildRideEvent();
    const marks = [buildMark(rider, 'onBoard', '15:00'), buildMark(rider, 'droppedOff', '15:10')];

    const [{ state }] = overlayRideMarks({ rideEvents: [], addedRiders: [rider], marks });

    assert.equal(state, 'droppedOff');
});

test('ignores a mark that is older than the stored event', () => {
    const rideEvent = buildRideEvent({ at: combineDateAndTime(TUESDAY, '15:01') });

    const [{ state }] = overlayRideMarks({
        rideEvents: [rideEvent],
        addedRiders: [],
        marks: [buildMark(rideEvent, 'onBoard', '15:00')],
    });

    assert.equal(state, 'waiting');
});
