import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ROOT_DIRECTORY = path.dirname(MOBILE_DIRECTORY);
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build');
const HERMESC_BY_HOST = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

const { resolve: resolveModule } = createRequire(import.meta.url);

const runCommand = (command, args) =>
    execFileSync(command, args, { cwd: MOBILE_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] });

/** Uses the Metro options of a Gradle release build, which leaves minification to hermesc. */
const createBundle = (platform, bundlePath) =>
    runCommand(process.execPath, [
        resolveModule('react-native/cli.js'),
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        '--max-workers=2',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
        `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ]);

const compileBytecode = (bundlePath, bytecodePath) => {
    const hermesc = resolveModule(`hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`);
    const releaseFlags = ['-w', '-emit-binary', '-O', '-output-source-map'];
    runCommand(hermesc, [...releaseFlags, '-out', bytecodePath, bundlePath]);
};

const isDevelopmentSource = (sourcePath) => {
    const segments = path.relative(ROOT_DIRECTORY, sourcePath).split(path.sep);
    return (
        !segments.includes('node_modules') &&
        (segments.includes('dev') || segments.includes('test'))
    );
};

const assertProductionSources = (bundlePath) => {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    const developmentSources = sources.filter(isDevelopmentSource);
    if (developmentSources.length > 0) {
        throw new Error(
            `${bundlePath} contains dev/ or test/ modules: ${developmentSources.join(', ')}`,
        );
    }
};

const formatFileSize = (filePath) => `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);

for (const platform of ['android', 'ios']) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.bundle`);
    const bytecodePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.hbc`);
    createBundle(platform, bundlePath);
    assertProductionSources(bundlePath);
    compileBytecode(bundlePath, bytecodePath);
    console.log(
        `${platform}: JavaScript ${formatFileSize(bundlePath)}, bytecode ${formatFileSize(bytecodePath)}`,
    );
}
