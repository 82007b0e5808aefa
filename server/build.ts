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
