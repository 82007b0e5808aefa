import {afterEach, beforeEach, expect, it, vi} from 'vitest';

import {startLoopbackServer} from '../../../dev/loopbackServer';
import {isPermittedUrl, MAX_RESPONSE_BYTES, postJson} from './outboundHttp';

let listener;
let host;

beforeEach(async () => {
  listener = vi.fn((_request, response) => response.end('{"accepted":true}'));
  host = await startLoopbackServer(listener);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await host.stop();
});

const sendRequest = fields =>
  postJson({
    url: host.url,
    headers: {},
    body: {},
    timeoutMs: 60_000,
    allowedIps: ['127.0.0.1'],
    ...fields,
  });

it.each(['127.0.0.1', '127.0.0.0/8'])(
  'calls an address listed as %s',
  async entry => {
    expect(await sendRequest({allowedIps: [entry]})).toEqual({
      status: 200,
      body: {accepted: true},
    });
  },
);

it.each([
  'http://127.0.0.1',
  'https://127.0.0.1',
  'http://localhost',
  'https://localhost',
])('blocks the unlisted %s', async origin => {
  const url = `${origin}:${host.port}`;

  expect(isPermittedUrl(url, [])).toBe(false);
  expect(await sendRequest({url, allowedIps: []})).toEqual({
    failure: 'blocked',
  });
  expect(listener).not.toHaveBeenCalled();
});

it('follows no redirect', async () => {
  listener.mockImplementationOnce((_request, response) =>
    response.writeHead(307, {Location: '/moved'}).end(),
  );

  expect((await sendRequest()).status).toBe(307);
});

it('ignores a proxy in the environment', async () => {
  vi.stubEnv('http_proxy', host.url)
    .stubEnv('no_proxy', '')
    .stubEnv('NO_PROXY', '');

  await sendRequest();

  // A request to a proxy has an absolute URL.
  expect(listener.mock.calls[0][0].url).toBe('/');
});

it('discards a response above MAX_RESPONSE_BYTES', async () => {
  listener.mockImplementation((_request, response) =>
    response.end(Buffer.alloc(MAX_RESPONSE_BYTES + 1)),
  );

  expect(await sendRequest()).toEqual({failure: 'interrupted'});
});

it('times out a response that never ends', async () => {
  listener.mockImplementation((_request, response) => response.write('{'));

  expect(await sendRequest({timeoutMs: 100})).toEqual({failure: 'interrupted'});
});

it('reports a stopped host as unreachable', async () => {
  const stoppedHost = await startLoopbackServer(listener);
  await stoppedHost.stop();

  expect(await sendRequest({url: stoppedHost.url})).toEqual({
    failure: 'unreachable',
  });
});
