import {ApiError} from '@dueback/domain/api/errors';
import {
  MAX_JSON_BODY_BYTES,
  MAX_PUBLIC_BODY_BYTES,
} from '@dueback/domain/limits';
import express, {type Express, type Request, type Response} from 'express';
import helmet from 'helmet';

import type {ServerContext} from '../context';
import {authorizeRequest} from './authorization';
import {createErrorHandler} from './errorHandler';
import {FileDownload, sendFileDownload} from './fileDownload';
import {readIdempotentRequest} from './idempotentRequest';
import {createRequestLimiters} from './rateLimit';
import {readJsonBody, readMultipartBody} from './requestBody';
import type {Access, ContextByAccess, Route} from './route';
import {sendJson} from './sendJson';

async function sendResult(response: Response, result: unknown): Promise<void> {
  if (response.headersSent) {
    return;
  }
  if (result instanceof FileDownload) {
    await sendFileDownload(response, result);
  } else if (result === undefined) {
    response.status(204).end();
  } else {
    await sendJson(response, result);
  }
}

async function runRoute(
  route: Route,
  caller: ContextByAccess[Access],
  request: Request,
  response: Response,
): Promise<void> {
  const maxBodyBytes =
    route.access === 'public' ? MAX_PUBLIC_BODY_BYTES : MAX_JSON_BODY_BYTES;
  try {
    await (route.acceptsFile
      ? readMultipartBody(request, response)
      : readJsonBody(request, response, maxBodyBytes));
    const context = {
      ...caller,
      idempotentRequest: readIdempotentRequest(route, request),
    };
    response.status(route.successStatus ?? 200);
    await sendResult(response, await route.invoke(context, request, response));
  } catch (error) {
    if (error instanceof ApiError) {
      await route.onRefused?.({context: caller, request, error});
    }
    throw error;
  }
}

export function createApp(
  server: ServerContext,
  routes: readonly Route[],
): Express {
  const requestLimiters = createRequestLimiters(
    server.config.rateLimitPerMinute,
  );
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', ['loopback', 'uniquelocal']);
  app.use(helmet());

  for (const route of routes) {
    app[route.method](route.path, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      // Authorization comes first, so that no body is buffered for an unknown caller.
      const caller = await authorizeRequest(
        server,
        requestLimiters,
        route,
        request,
      );
      if ('businessId' in caller) {
        response.locals.businessId = caller.businessId;
      }
      await runRoute(route, caller, request, response);
    });
  }

  app.use(() => {
    throw new ApiError('not_found', 'No such route.');
  });
  app.use(createErrorHandler(server.logger));
  return app;
}
