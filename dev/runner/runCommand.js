const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs `main({ addService, stopSignal })`. `addService` awaits a service's stop function, and
 * `stopSignal` resolves on Ctrl-C. When `main` ends, the services stop in reverse order. An error
 * is printed as one line and sets the exit code.
 */
export const runCommand = async (main) => {
    const stopFunctions = [];
    const addService = async (startup) => {
        stopFunctions.unshift(await startup);
    };
    const stopSignal = new Promise((resolve) => {
        STOP_SIGNALS.forEach((signal) => process.on(signal, resolve));
    });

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
