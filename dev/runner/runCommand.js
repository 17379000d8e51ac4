import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs `main({ addService, stopServices, stopSignal })`. `addService` awaits a service's stop
 * function, and `stopSignal` resolves on Ctrl-C. `stopServices` stops the services in reverse
 * order, and also runs when `main` ends. An error is printed as one line and sets the exit code.
 */
export const runCommand = async (main) => {
    const stopFunctions = [];
    const interruption = new AbortController();
    STOP_SIGNALS.forEach((signal) => process.on(signal, () => interruption.abort()));
    const stopSignal = once(interruption.signal, 'abort');
    const addService = async (startup) => {
        stopFunctions.unshift(await startup);
        interruption.signal.throwIfAborted();
    };
    const stopServices = async () => {
        for (const stopService of stopFunctions.splice(0)) {
            await stopService();
        }
    };

    try {
        await main({ addService, stopServices, stopSignal });
    } catch (error) {
        console.error(error.shortMessage ?? error.message);
        process.exitCode = 1;
    }
    await stopServices();
    process.exit();
};
