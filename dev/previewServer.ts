import type {InlineConfig, ProxyOptions} from 'vite';

const INLINE_CONFIG: InlineConfig = {
  configFile: 'dev/preview/vite.config.mts',
  logLevel: 'warn',
};

export interface PreviewServer {
  url: string | undefined;
  stop(): Promise<void>;
}

/** The preview reaches the API through its own origin, so the server needs no CORS support. */
function createApiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return {
    '/api/': {target: apiUrl, rewrite: path => path.replace('/api/', '/')},
  };
}

/** Serves the source with hot reloading. */
export async function serveLivePreview(apiUrl: string): Promise<PreviewServer> {
  const {createServer} = await import('vite');
  const server = await createServer({
    ...INLINE_CONFIG,
    server: {proxy: createApiProxy(apiUrl)},
  });
  await server.listen();
  return {url: server.resolvedUrls?.local[0], stop: () => server.close()};
}

export async function buildPreview(): Promise<void> {
  const {build} = await import('vite');
  await build(INLINE_CONFIG);
}

/** Serves the output of `buildPreview` on a free port. */
export async function serveBuiltPreview(
  apiUrl: string,
): Promise<PreviewServer> {
  const {preview} = await import('vite');
  const server = await preview({
    ...INLINE_CONFIG,
    preview: {host: '127.0.0.1', port: 0, proxy: createApiProxy(apiUrl)},
  });
  return {url: server.resolvedUrls?.local[0], stop: () => server.close()};
}
