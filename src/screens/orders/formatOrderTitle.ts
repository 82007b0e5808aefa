export function formatOrderTitle(
  number: string,
  customerName: string | null | undefined,
): string {
  return `#${number} · ${customerName ?? 'Walk-in'}`;
}
