import { startCheckoutSandbox } from '../checkout/startCheckoutSandbox.js';
import { startEmulators } from './startEmulators.js';
import { startScheduler } from './startScheduler.js';

/** Starts the backend's services through the `addService` of `runCommand`. */
export const startBackend = async (addService, emulatorOptions) => {
    await addService(startEmulators(emulatorOptions));
    await addService(startCheckoutSandbox());
    await addService(startScheduler());
};
