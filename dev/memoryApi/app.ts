import {MAX_JSON_BODY_BYTES} from '@dueback/domain/limits';
import express, {type Express, type RequestHandler} from 'express';

import {createErrorHandler} from '../../server/src/http/errorHandler';
import {readJsonBody} from '../../server/src/http/requestBody';
import {createLogger} from '../../server/src/logger';
import {authenticateToken, createAuthRouter} from './authRoutes';
import {catalogueQueries} from './catalogueRoutes';
import {customerMutations, customerQueries} from './customerRoutes';
import {eventQueries} from './eventRoutes';
import {handleNotImplemented, NotImplementedError} from './notImplemented';
import {orderMutations, orderUpdates} from './orderMutations';
import {orderQueries} from './orderQueries';
import {reportQueries} from './reportRoutes';
import type {RouteHandlers} from './route';
import type {MemoryStore} from './store';
import {createStorefrontRouter} from './storefrontRoutes';

const ROUTES: [method: 'get' | 'post' | 'patch', handlers: RouteHandlers][] = [
  ['get', catalogueQueries],
  ['get', customerQueries],
  // Before `orderQueries`, whose `/orders/:id` also matches these paths.
  ['get', eventQueries],
  ['get', orderQueries],
  ['get', reportQueries],
  ['post', customerMutations],
  ['post', orderMutations],
  ['patch', orderUpdates],
];

function createRequestHandler(
  store: MemoryStore,
  handle: RouteHandlers[string],
): RequestHandler {
  return async (request, response) => {
    const token = request.get('Authorization')?.replace('Bearer ', '');
    const result = await handle({
      store,
      user: authenticateToken(store, token),
      now: new Date(),
      id: String(request.params.id),
      request,
      response,
    });
    if (!response.headersSent) {
      response.json(result);
    }
  };
}

/** A fake of the routes that the counter screens need. Any other route responds with 501. */
export function createMemoryApp(store: MemoryStore): Express {
  const app = express();
  app.use(async (request, response, next) => {
    await readJsonBody(request, response, MAX_JSON_BODY_BYTES);
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.get('/health', (_request, response) => response.json({status: 'ok'}));
  app.use(createAuthRouter(store), createStorefrontRouter(store));
  for (const [method, handlers] of ROUTES) {
    for (const [path, handle] of Object.entries(handlers)) {
      app[method](path, createRequestHandler(store, handle));
    }
  }
  app.use(request => {
    throw new NotImplementedError(`${request.method} ${request.path}`);
  });
  app.use(
    handleNotImplemented,
    createErrorHandler(createLogger(process.stdout)),
  );
  return app;
}
