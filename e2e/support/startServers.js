import { isPortFree } from '@madang/dev/runner/prerequisites';
import { startVite } from '@madang/dev/runner/startBundlers';

/** Serves the web service and the preview, unless `npm run dev` already does. Returns the teardown. */
const startServers = async () => {
    const stopFunctions = [];
    for (const name of ['web', 'preview']) {
        if (await isPortFree(name)) {
            stopFunctions.push(await startVite(name));
        }
    }
    return () => Promise.all(stopFunctions.map((stopServer) => stopServer()));
};

export default startServers;
