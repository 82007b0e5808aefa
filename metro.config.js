const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const OUTPUT_DIRECTORIES = [
  '.cache',
  'android',
  'coverage',
  'ios',
  'playwright-report',
  'server/dist',
  'test-results',
  'vendor',
];

function createDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

/** Fails the build of a release bundle that could not reach its server. */
function assertReleaseApiUrl() {
  const envPath = path.join(__dirname, '.env');
  const envContent = existsSync(envPath) ? readFileSync(envPath, 'utf8') : '';
  const apiUrl = process.env.API_URL || parseEnv(envContent).API_URL;
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `API_URL must be an https URL in a release build, received ${apiUrl}. Set it in .env or the environment.`,
    );
  }
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {blockList: OUTPUT_DIRECTORIES.map(createDirectoryPattern)},
  transformer: {
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) {
        assertReleaseApiUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependencies,
      );
    },
  },
});
