import { HOST, PORTS, PREVIEW_URL, WEB_SERVICE_URL } from '../environment.js';
import { DATA_DIRECTORY } from '../runner/paths.js';
import { requireFreePorts } from '../runner/prerequisites.js';
import { runCommand } from '../runner/runCommand.js';
import { startBackend } from '../runner/startBackend.js';
import { startMetro, startVite } from '../runner/startBundlers.js';
import { JOIN_CODE, LOGINS, PASSWORD } from '../seed/logins.js';
import { seedDatabase } from '../seed/seedDatabase.js';

const loginLines = Object.values(LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(26)}${description}`,
);

const READY_MESSAGE = `
Madang is running. Ctrl-C stops it and saves the data in dev/.data.

  Phone app in a browser    ${PREVIEW_URL}
  Web service               ${WEB_SERVICE_URL}
  Metro, for a phone        http://${HOST}:${PORTS.metro}/
  Emulators                 Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, Functions ${PORTS.functions}
  Logs                      dev/.cache/

Academy code ${JOIN_CODE}. Test logins, with the password ${PASSWORD}:

${loginLines.join('\n')}
`;

await runCommand(async ({ addService, stopSignal }) => {
    await requireFreePorts(Object.keys(PORTS));
    await startBackend(addService, { dataDirectory: DATA_DIRECTORY });
    await seedDatabase();
    await addService(startVite('web'));
    await addService(startVite('preview'));
    await addService(startMetro());
    console.log(READY_MESSAGE);
    await stopSignal;
});
