import {cp} from 'node:fs/promises';

import {build} from 'esbuild';

import manifest from './package.json' with {type: 'json'};

// domain/ ships TypeScript source, so it is bundled with its own dependencies.
const externalPackages = Object.keys(manifest.dependencies).filter(
  name => name !== '@dueback/domain',
);

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: externalPackages,
});

// pdf/renderPdf.ts resolves fonts/ from its own URL, which becomes the bundle's.
await cp(
  new URL('src/pdf/fonts', import.meta.url),
  new URL('dist/fonts', import.meta.url),
  {recursive: true},
);
