const ERRNO_BY_NAME = {
  duplicateKey: 1062,
  deadlock: 1213,
  rowIsReferenced: 1451,
  referencedRowMissing: 1452,
};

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
