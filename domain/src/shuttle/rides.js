import sortBy from 'lodash/sortBy.js';

import { MINUTE_MS } from '../dates.js';

export const DIRECTIONS = ['toAcademy', 'toHome'];

/** Also stated in firestore.rules. */
const UNDO_WINDOW_MS = 2 * MINUTE_MS;

const FORWARD_STATES = { waiting: ['onBoard', 'absent'], onBoard: ['droppedOff'] };

/** The field that records when a ride event reached a state. */
const TIME_FIELDS = { onBoard: 'boardedAt', droppedOff: 'droppedOffAt' };

/** A rider is in their run, and blocks its end, until dropped off or absent. */
export const isRideActive = ({ state }) => state in FORWARD_STATES;

/** Returns how long `rideEvent` can still be undone at `nowMs`. An undo cannot be undone. */
export const getRemainingUndoMs = (rideEvent, nowMs) =>
    rideEvent.previousState === null
        ? 0
        : Math.max(0, Date.parse(rideEvent.at) + UNDO_WINDOW_MS - nowMs);

const getTimeChange = (state, instant) =>
    state in TIME_FIELDS ? { [TIME_FIELDS[state]]: instant } : {};

/**
 * Returns the fields that the mark `{ state, at, by }` changes on `rideEvent`, or null when it is
 * neither a forward step nor an undo within the window. The window compares the two tap times.
 */
export const getRideChanges = (rideEvent, { state, at, by }) => {
    if (FORWARD_STATES[rideEvent.state]?.includes(state)) {
        return { state, at, by, previousState: rideEvent.state, ...getTimeChange(state, at) };
    }
    const elapsedMs = Date.parse(at) - Date.parse(rideEvent.at);
    if (state === rideEvent.previousState && elapsedMs >= 0 && elapsedMs <= UNDO_WINDOW_MS) {
        return { state, at, by, previousState: null, ...getTimeChange(rideEvent.state, null) };
    }
    return null;
};

/** Returns the event created last: a re-added rider's new event replaces the old one. */
export const findNewestRide = (rideEvents) => sortBy(rideEvents, 'createdAt').at(-1);
