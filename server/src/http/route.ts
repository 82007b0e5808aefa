import {ApiError} from '@dueback/domain/api/errors';
import {idSchema} from '@dueback/domain/api/fields';
import {parseInput} from '@dueback/domain/api/parseInput';
import type {Request, Response} from 'express';
import type {z} from 'zod';

import type {ServerContext} from '../context';
import type {SessionContext} from '../modules/auth/authService';

export interface ContextByAccess {
  public: ServerContext;
  staff: SessionContext;
  admin: SessionContext;
}

export type Access = keyof ContextByAccess;

interface RouteDeclaration<RouteAccess extends Access, Body, Query> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: RouteAccess;
  bodySchema?: z.ZodType<Body>;
  querySchema?: z.ZodType<Query>;
  /** Defaults to 200, or to 204 when the handler returns nothing. */
  successStatus?: number;
  requiresIdempotencyKey?: boolean;
  /** The body is multipart, with one part named `file`. */
  acceptsFile?: boolean;
}

interface RouteInput<Context, Body, Query> {
  context: Context;
  /** The path's `:id` parameter. */
  id: string;
  body: Body;
  query: Query;
  request: Request;
  response: Response;
}

/** Routes are data, so that tests and the OpenAPI document can enumerate them. */
export interface Route extends RouteDeclaration<Access, unknown, unknown> {
  invoke(
    context: ContextByAccess[Access],
    request: Request,
    response: Response,
  ): Promise<unknown>;
}

function parsePathId(request: Request): string {
  if (request.params.id === undefined) {
    return '';
  }
  const result = idSchema.safeParse(request.params.id);
  if (!result.success) {
    throw new ApiError('not_found', 'Not found.');
  }
  return result.data;
}

/** `handle` returns a JSON value, a `FileDownload` or nothing, or writes to `response` itself. */
export function defineRoute<
  RouteAccess extends Access,
  Body = undefined,
  Query = undefined,
>({
  handle,
  ...declaration
}: RouteDeclaration<RouteAccess, Body, Query> & {
  handle(
    input: RouteInput<ContextByAccess[RouteAccess], Body, Query>,
  ): Promise<unknown>;
}): Route {
  const {bodySchema, querySchema} = declaration;
  return {
    ...declaration,
    invoke: (context: ContextByAccess[RouteAccess], request, response) =>
      handle({
        context,
        id: parsePathId(request),
        body: (bodySchema && parseInput(bodySchema, request.body)) as Body,
        query: (querySchema && parseInput(querySchema, request.query)) as Query,
        request,
        response,
      }),
  };
}
