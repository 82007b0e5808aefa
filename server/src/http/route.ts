import {ApiError} from '@dueback/domain/api/errors';
import {idSchema} from '@dueback/domain/api/fields';
import {parseInput} from '@dueback/domain/api/parseInput';
import type {Request, Response} from 'express';
import type {z} from 'zod';

import type {ServerContext} from '../context';
import type {StorefrontContext} from '../modules/apiKeys/apiKeyService';
import type {SessionContext} from '../modules/auth/authService';

export interface ContextByAccess {
  public: ServerContext;
  staff: SessionContext;
  admin: SessionContext;
  storefront: StorefrontContext;
}

export type Access = keyof ContextByAccess;

export interface Refusal<Context> {
  context: Context;
  request: Request;
  error: ApiError;
}

/** Required of every storefront route. */
interface RouteContract {
  /** A verb and a noun, for the OpenAPI document. */
  summary: string;
  /** Removes every field of the result that it does not list. */
  responseSchema: z.ZodType;
}

interface RouteDeclaration<
  RouteAccess extends Access,
  Body,
  Query,
  Params,
> extends Partial<RouteContract> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: RouteAccess;
  bodySchema?: z.ZodType<Body>;
  querySchema?: z.ZodType<Query>;
  /** For path parameters other than `:id`. */
  paramsSchema?: z.ZodType<Params>;
  /** Defaults to 200, or to 204 when the handler returns nothing. */
  successStatus?: number;
  requiresIdempotencyKey?: boolean;
  /** The body is multipart, with one part named `file`. */
  acceptsFile?: boolean;
  /** Runs when an authorized request is refused, also for a malformed body. */
  onRefused?(refusal: Refusal<ContextByAccess[RouteAccess]>): Promise<void>;
}

interface RouteInput<Context, Body, Query, Params> {
  context: Context;
  /** The path's `:id` parameter. */
  id: string;
  body: Body;
  query: Query;
  params: Params;
  request: Request;
  response: Response;
}

/** Routes are data, so that tests and the OpenAPI document can enumerate them. */
export interface Route extends RouteDeclaration<
  Access,
  unknown,
  unknown,
  unknown
> {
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
  Params = undefined,
>(
  declaration: RouteDeclaration<RouteAccess, Body, Query, Params> & {
    handle(
      input: RouteInput<ContextByAccess[RouteAccess], Body, Query, Params>,
    ): Promise<unknown>;
  } & (RouteAccess extends 'storefront' ? RouteContract : unknown),
): Route {
  const {bodySchema, querySchema, paramsSchema, responseSchema} = declaration;
  return {
    ...declaration,
    async invoke(context: ContextByAccess[RouteAccess], request, response) {
      const result = await declaration.handle({
        context,
        id: parsePathId(request),
        params: (paramsSchema &&
          parseInput(paramsSchema, request.params)) as Params,
        body: (bodySchema && parseInput(bodySchema, request.body)) as Body,
        query: (querySchema && parseInput(querySchema, request.query)) as Query,
        request,
        response,
      });
      return responseSchema ? responseSchema.parse(result) : result;
    },
  };
}
