import type {ErrorRequestHandler, Request} from 'express';

export class NotImplementedError extends Error {
  constructor(feature: string) {
    super(
      `The in-memory API does not implement ${feature}. Run "npm run dev" for the real server.`,
    );
  }
}

export const handleNotImplemented: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (error instanceof NotImplementedError) {
    response
      .status(501)
      .json({error: {code: 'not_implemented', message: error.message}});
  } else {
    next(error);
  }
};

/** Refuses any other query parameter, because ignoring a filter would return a wrong list. */
export function assertParametersImplemented(
  request: Request,
  implementedNames: string[],
): void {
  const name = Object.keys(request.query).find(
    key => !implementedNames.includes(key),
  );
  if (name) {
    throw new NotImplementedError(`${request.method} ${request.path}?${name}`);
  }
}
