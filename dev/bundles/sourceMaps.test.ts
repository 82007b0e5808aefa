import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {expect, it, onTestFinished} from 'vitest';

import {isDevelopmentSource, readSourcePaths} from './sourceMaps';

it.each([
  ['dev/main.ts', true],
  ['test/fixtures.ts', true],
  ['server/test/database.ts', true],
  ['src/App.test.tsx', true],
  ['src/device/DeviceError.ts', false],
  ['node_modules/library/dev/index.js', false],
])('classifies %s as development source: %s', (sourcePath, expected) => {
  expect(isDevelopmentSource(sourcePath)).toBe(expected);
});

it('resolves sources relative to the root directory', () => {
  const rootDirectory = tmpdir();
  const outputDirectory = mkdtempSync(path.join(rootDirectory, 'dueback-'));
  onTestFinished(() => rmSync(outputDirectory, {recursive: true}));
  const sourceMapPath = path.join(outputDirectory, 'main.js.map');
  const sources = ['../dev/main.ts', path.join(rootDirectory, 'src/App.tsx')];
  writeFileSync(sourceMapPath, JSON.stringify({sources}));

  expect(readSourcePaths(sourceMapPath, rootDirectory)).toEqual([
    'dev/main.ts',
    'src/App.tsx',
  ]);
});
