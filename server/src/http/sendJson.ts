import {promisify} from 'node:util';
import {constants, gzip} from 'node:zlib';

import type {Response} from 'express';

/** A smaller body takes under 40 ms on a 20 Mbit/s link. The catalogue and its availability are larger. */
const MIN_COMPRESSED_LENGTH = 100_000;

const compressWithGzip = promisify(gzip);

export async function sendJson(
  response: Response,
  value: unknown,
): Promise<void> {
  const json = JSON.stringify(value);
  response.type('json');
  if (
    json.length < MIN_COMPRESSED_LENGTH ||
    !response.req.acceptsEncodings('gzip')
  ) {
    response.send(json);
    return;
  }
  const content = await compressWithGzip(json, {level: constants.Z_BEST_SPEED});
  response
    .set('Content-Encoding', 'gzip')
    .vary('Accept-Encoding')
    .send(content);
}
