import {type DestinationStream, type Logger, pino} from 'pino';

interface SerializedError {
  name: string;
  code: unknown;
  stackFrames: string[];
}

/** Omits `message` and every other property: drivers put SQL values, addresses and headers there. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return {name: typeof error, code: undefined, stackFrames: []};
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    name: error.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: stackLines
      .map(line => line.trim())
      .filter(line => line.startsWith('at ')),
  };
}

/** Log an error under the key `error`. */
export function createLogger(destination: DestinationStream): Logger {
  return pino({serializers: {error: serializeError}}, destination);
}
