/** Builds the release bundles and the server, and checks their size and sources. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';

import {isDevelopmentSource, readSourcePaths} from './sourceMaps';

const BYTES_PER_MB = 1_000_000;
const BYTECODE_LIMIT_BYTES = 8 * BYTES_PER_MB;
const OUTPUT_DIRECTORY = '.cache/bundles';
const SERVER_BUNDLE_PATH = 'server/dist/main.js';
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
    // A release bundle requires an API_URL. These bundles are never executed.
    env: {...process.env, API_URL: 'https://api.example.com'},
  });
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / BYTES_PER_MB).toFixed(2)} MB`;
}

function checkSources(bundlePath: string): void {
  readSourcePaths(`${bundlePath}.map`, process.cwd())
    .filter(isDevelopmentSource)
    .forEach(sourcePath =>
      reportFailure(`${bundlePath} must not contain ${sourcePath}`),
    );
}

function checkAppBundle(platform: 'android' | 'ios'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  // The same options as the Gradle and Xcode release builds.
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  runCommand(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  console.log(
    `${platform}: ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
  const sizeBytes = statSync(bytecodePath).size;
  if (sizeBytes >= BYTECODE_LIMIT_BYTES) {
    reportFailure(
      `${bytecodePath} must be below ${BYTECODE_LIMIT_BYTES} bytes, received ${sizeBytes}`,
    );
  }
  checkSources(bundlePath);
}

function checkServerBundle(): void {
  runCommand('npm', ['run', 'server:build']);
  console.log(`server: ${formatFileSize(SERVER_BUNDLE_PATH)} of JavaScript`);
  checkSources(SERVER_BUNDLE_PATH);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAppBundle('android');
checkAppBundle('ios');
checkServerBundle();
