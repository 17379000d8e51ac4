import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs `main({ addService, stopSignal })`. `addService` awaits a service's stop function, and
 * `stopSignal` resolves on Ctrl-C. When `main` ends, the services stop in reverse order. An error
 * is printed as one line and sets the exit code.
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

    try {
        await main({ addService, stopSignal });
    } catch (error) {
        console.error(error.shortMessage ?? error.message);
        process.exitCode = 1;
    }
    for (const stopService of stopFunctions) {
        await stopService();
    }
    process.exit();
};
