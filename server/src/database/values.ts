export function parseNullableInstant(instant: string | null): Date | null {
  return instant === null ? null : new Date(instant);
}

export function formatNullableInstant(date: Date | null): string | null {
  return date === null ? null : date.toISOString();
}

/** Makes `text` match literally in a LIKE pattern. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}
