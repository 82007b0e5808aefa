import {
  ApiError,
  type ErrorBody,
  HTTP_STATUS_BY_ERROR_CODE,
} from '@dueback/domain/api/errors';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';

import {isDatabaseError, isTransientDatabaseError} from '../database/errors';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof URIError) {
    return new ApiError('not_found', 'Not found.');
  }
  if (isDatabaseError(error, 'referencedRowMissing')) {
    return new ApiError(
      'conflict',
      'Something that this refers to was just deleted. Try again.',
    );
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError(
      'service_unavailable',
      'The server is unavailable. Try again in a moment.',
    );
  }
  return new ApiError(
    'internal_error',
    'Something went wrong on the server. Try again.',
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const {code, message, details} = convertToApiError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
      logger.error(
        {
          error,
          status,
          method: request.method,
          // The route pattern, unlike the URL, contains no search text.
          route: request.route?.path,
          businessId: response.locals.businessId,
        },
        'Request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (code === 'rate_limited') {
      response.set('Retry-After', String(details?.retryAfterSeconds));
    }
    response
      .status(status)
      .json({error: {code, message, details}} satisfies ErrorBody);
  };
}
