const ERRNO_BY_NAME = {
  tooManyConnections: 1040,
  serverShutdown: 1053,
  duplicateKey: 1062,
  lockWaitTimeout: 1205,
  deadlock: 1213,
  queryInterrupted: 1317,
  rowIsReferenced: 1451,
  referencedRowMissing: 1452,
  connectionKilled: 1927,
};

const TRANSIENT_ERROR_NAMES = [
  'tooManyConnections',
  'serverShutdown',
  'lockWaitTimeout',
  'deadlock',
  'queryInterrupted',
  'connectionKilled',
] as const;

export function isDatabaseError(
  error: unknown,
  name: keyof typeof ERRNO_BY_NAME,
): boolean {
  return (
    error instanceof Error &&
    'errno' in error &&
    error.errno === ERRNO_BY_NAME[name]
  );
}

/** Whether the same statement can succeed later, for example after a database restart. */
export function isTransientDatabaseError(error: unknown): boolean {
  // mysql2 marks a refused or lost connection as fatal.
  return (
    (error instanceof Error && 'fatal' in error) ||
    TRANSIENT_ERROR_NAMES.some(name => isDatabaseError(error, name))
  );
}
