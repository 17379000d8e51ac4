import { PORTS, PROJECT_ID } from '../environment.js';
import { runCommand } from '../runner/runCommand.js';
import { startBackend } from '../runner/startBackend.js';

await runCommand(async ({ addService, stopSignal }) => {
    await startBackend(addService);
    console.log(
        `All emulators ready for ${PROJECT_ID}: Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, Functions ${PORTS.functions}. Ctrl-C stops them.`,
    );
    await stopSignal;
});
