export { addShuttleRider } from './addShuttleRider.js';
export { deleteShuttleRoute } from './deleteShuttleRoute.js';
export { endShuttleRun } from './endShuttleRun.js';
export { notifyRideChange } from './notifyRideChange.js';
export { reassignShuttleRun } from './reassignShuttleRun.js';
export { saveShuttleRoute } from './saveShuttleRoute.js';
export { startShuttleRun } from './startShuttleRun.js';
