/** Reads fields of a message by dotted path. A missing or mistyped field is absent, never an error. */
import {truncateText} from '@dueback/domain/text';

export function readField(value: unknown, path: string): unknown {
  return path
    .split('.')
    .reduce(
      (parent, key) => (parent as Record<string, unknown> | undefined)?.[key],
      value,
    );
}

export function readList(value: unknown, path: string): unknown[] {
  const field = readField(value, path);
  return Array.isArray(field) ? field : [];
}

export function readText(
  value: unknown,
  path: string,
  maxLength = Infinity,
): string | null {
  const field = readField(value, path);
  return typeof field === 'string' && field
    ? truncateText(field, maxLength)
    : null;
}
