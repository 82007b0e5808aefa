import {type DestinationStream, type Logger, pino} from 'pino';

/** The codes that Node, mysql2 and nodemailer set on an error. */
const DIAGNOSTIC_PROPERTIES = ['code', 'errno', 'syscall', 'responseCode'];
const STACK_FRAME_PATTERN = /^at .+:\d+:\d+\)?$/;

interface SerializedError {
  name: string;
  stackFrames: string[];
  cause?: SerializedError;
}

/** Omits `message` and every unlisted property: drivers put SQL values, addresses and headers there. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return {name: typeof error, stackFrames: []};
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    name: error.name,
    ...Object.fromEntries(
      Object.entries(error).filter(([name]) =>
        DIAGNOSTIC_PROPERTIES.includes(name),
      ),
    ),
    stackFrames: stackLines
      .map(line => line.trim())
      .filter(line => STACK_FRAME_PATTERN.test(line)),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log an error under the key `error`. */
export function createLogger(destination: DestinationStream): Logger {
  return pino({serializers: {error: serializeError}}, destination);
}
