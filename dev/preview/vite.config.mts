import {fileURLToPath} from 'node:url';

import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

// Several React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Reanimated reads a worklet's dependencies from metadata that this Babel plugin adds. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: /\.[jt]sx?$/, exclude: /\/deps\//},
        code: /['"]worklet['"]|useAnimated[A-Z]|useDerivedValue/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: resolvePath('../..'),
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: resolvePath('.'),
    cacheDir: resolvePath('../../.cache/vite'),
    define,
    plugins: [createWorkletsPlugin()],
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [createWorkletsPlugin()],
        resolve: {extensions},
        transform: {define},
      },
    },
    server: {host: '127.0.0.1'},
    build: {
      outDir: resolvePath('../../.cache/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 8000,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes,
        checks: {moduleLevelDirective: false, bundlerTimings: false},
      },
    },
  };
});
