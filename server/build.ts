import {cp, rm} from 'node:fs/promises';

import {build} from 'esbuild';

import manifest from './package.json' with {type: 'json'};

// domain/ ships TypeScript source, so it is bundled with its own dependencies.
const externalPackages = Object.keys(manifest.dependencies).filter(
  name => name !== '@dueback/domain',
);

await rm(new URL('dist', import.meta.url), {recursive: true, force: true});

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    importProcess: 'src/modules/imports/importProcess.ts',
  },
  outdir: 'dist',
  bundle: true,
  // Keeps a dynamic import from loading its packages at startup.
  splitting: true,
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
