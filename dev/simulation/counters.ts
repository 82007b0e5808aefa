export type Counters = Record<string, number>;

export function incrementCounter(counters: Counters, name: string): void {
  counters[name] = (counters[name] ?? 0) + 1;
}

export function countOccurrences(names: readonly string[]): Counters {
  const counters: Counters = {};
  names.toSorted().forEach(name => incrementCounter(counters, name));
  return counters;
}
