import keyBy from 'lodash/keyBy.js';

import { getRideChanges } from './rides.js';

/** Returns `rideEvents` with this device's `addedRiders`, and its `marks` wherever they are newer. */
export const overlayRideMarks = ({ rideEvents, addedRiders, marks }) => {
    const eventsById = keyBy([...addedRiders, ...rideEvents], 'id');
    for (const mark of marks) {
        const rideEvent = eventsById[mark.rideEventId];
        if (rideEvent && mark.at > rideEvent.at) {
            eventsById[rideEvent.id] = { ...rideEvent, ...getRideChanges(rideEvent, mark) };
        }
    }
    return Object.values(eventsById);
};
