import { startEmulators } from './startEmulators.js';

/** Starts the backend's services through the `addService` of `runCommand`. */
export const startBackend = async (addService, emulatorOptions) => {
    await addService(startEmulators(emulatorOptions));
};
