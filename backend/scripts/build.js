/** Writes the deployable functions to backend/dist. The web service must be built first. */
import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';
import pick from 'lodash/pick.js';

import manifest from '../package.json' with { type: 'json' };

const BACKEND_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(BACKEND_DIRECTORY, 'dist');
const SITE_DIRECTORY = path.join(BACKEND_DIRECTORY, '../web/dist');

/** Cloud Functions installs these. All other packages are bundled, at their locked versions. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

const outputManifest = {
    name: 'madang-functions',
    version: manifest.version,
    private: true,
    main: 'index.cjs',
    dependencies: pick(manifest.dependencies, EXTERNAL_PACKAGES),
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await cp(SITE_DIRECTORY, path.join(OUTPUT_DIRECTORY, 'site'), { recursive: true });
await build({
    entryPoints: [path.join(BACKEND_DIRECTORY, 'index.cjs')],
    outfile: path.join(OUTPUT_DIRECTORY, outputManifest.main),
    bundle: true,
    platform: 'node',
    external: EXTERNAL_PACKAGES,
});
await writeFile(
    path.join(OUTPUT_DIRECTORY, 'package.json'),
    JSON.stringify(outputManifest, null, 4),
);

const fileNames = await readdir(BACKEND_DIRECTORY);
for (const fileName of fileNames.filter((name) => name.startsWith('.env'))) {
    await cp(path.join(BACKEND_DIRECTORY, fileName), path.join(OUTPUT_DIRECTORY, fileName));
}
