import {readFileSync} from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_PATH = /(^|\/)(dev|test)\/|\.(test|spec)\.[jt]sx?$/;
const DEPENDENCY_PATH = /(^|\/)node_modules\//;

/** Returns the map's sources relative to `rootDirectory`, with forward slashes. */
export function readSourcePaths(
  sourceMapPath: string,
  rootDirectory: string,
): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => {
    const absolutePath = path.resolve(path.dirname(sourceMapPath), source);
    return path.relative(rootDirectory, absolutePath).replaceAll(path.sep, '/');
  });
}

/** Returns whether `sourcePath` is this repository's development or test code. */
export function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_PATH.test(sourcePath) && !DEPENDENCY_PATH.test(sourcePath);
}
