import {createInputError} from '@dueback/domain/api/errors';
import {parseInput} from '@dueback/domain/api/parseInput';
import type {Request} from 'express';

import type {IdempotentRequest} from '../context';
import {hashText} from '../secrets';
import type {Route} from './route';

const HEADER_NAME = 'Idempotency-Key';
const KEY_PATTERN = /^[ -~]{1,200}$/;

export function readIdempotentRequest(
  route: Pick<Route, 'access' | 'bodySchema' | 'requiresIdempotencyKey'>,
  request: Request,
): IdempotentRequest | undefined {
  // A storefront's repeats are identified by `externalRef`, and must not occupy staff keys.
  if (route.access === 'storefront') {
    return undefined;
  }
  const key = request.get(HEADER_NAME);
  if (key === undefined && !route.requiresIdempotencyKey) {
    return undefined;
  }
  if (key === undefined || !KEY_PATTERN.test(key)) {
    throw createInputError(
      HEADER_NAME,
      `${HEADER_NAME}: Send this header with 1 to 200 ASCII characters`,
    );
  }
  // The parsed body has a fixed key order, so a re-serialized repeat hashes the same.
  const body = route.bodySchema && parseInput(route.bodySchema, request.body);
  return {
    key,
    requestHash: hashText(JSON.stringify([request.method, request.path, body])),
  };
}
