import express from 'express';
import {afterAll, beforeAll, expect, it} from 'vitest';

import {startLoopbackServer} from '../../../dev/loopbackServer';
import {sendJson} from './sendJson';

let server;

beforeAll(async () => {
  const app = express().get('/:length', (request, response) =>
    sendJson(response, {text: 'é'.repeat(Number(request.params.length))}),
  );
  server = await startLoopbackServer(app);
});

afterAll(() => server.stop());

const fetchText = (length, encoding) =>
  fetch(`${server.url}/${length}`, {headers: {'Accept-Encoding': encoding}});

it('compresses a large body', async () => {
  const response = await fetchText(200_000, 'gzip');

  expect(response.headers.get('Content-Encoding')).toBe('gzip');
  expect(await response.json()).toEqual({text: 'é'.repeat(200_000)});
});

it('does not compress a small body', async () => {
  const response = await fetchText(1000, 'gzip');

  expect(response.headers.get('Content-Encoding')).toBeNull();
});

it('does not compress for a client that does not accept gzip', async () => {
  const response = await fetchText(200_000, 'identity');

  expect(response.headers.get('Content-Encoding')).toBeNull();
});
