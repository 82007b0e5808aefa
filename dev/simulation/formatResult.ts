import {sumBy} from '@dueback/domain/collections';

import type {Counters} from './counters';
import type {SimulationResult} from './runSimulation';

const COUNT_WIDTH = 8;
const MAX_PRINTED_VIOLATION_COUNT = 10;

function formatRow(count: number, label: string): string {
  return `${String(count).padStart(COUNT_WIDTH)}  ${label}`;
}

function listSortedEntries<Value>(
  record: Record<string, Value>,
): [string, Value][] {
  return Object.entries(record).sort(([left], [right]) =>
    left.localeCompare(right),
  );
}

function formatCounters(title: string, counters: Counters): string[] {
  return [
    title,
    ...listSortedEntries(counters).map(([name, count]) =>
      formatRow(count, name),
    ),
  ];
}

export function countAcceptedOperations(result: SimulationResult): number {
  return sumBy(Object.values(result.outcomeCounts), ({ok = 0}) => ok);
}

function formatOutcomes(result: SimulationResult): string[] {
  return [
    `Accepted operations: ${countAcceptedOperations(result)} of ${result.operationCount}`,
    ...listSortedEntries(result.outcomeCounts).map(
      ([name, {ok = 0, ...refusalCounts}]) => {
        const refusals = listSortedEntries(refusalCounts)
          .map(([code, count]) => `${count} ${code}`)
          .join(', ');
        return formatRow(
          ok,
          refusals ? `${name} (refused: ${refusals})` : name,
        );
      },
    ),
  ];
}

function formatViolations(
  violationsByCheck: Record<string, string[]>,
): string[] {
  return [
    'Violations',
    ...Object.entries(violationsByCheck).flatMap(([name, violations]) => [
      formatRow(violations.length, name),
      ...violations
        .slice(0, MAX_PRINTED_VIOLATION_COUNT)
        .map(violation => `${' '.repeat(COUNT_WIDTH)}  - ${violation}`),
    ]),
  ];
}

export function formatResult(result: SimulationResult): string {
  const sections = [
    formatOutcomes(result),
    formatCounters('Faults and retries', result.faultCounts),
    formatCounters('Errors that the servers logged', result.loggedErrorCounts),
    formatCounters('Stored records', result.recordCounts),
    formatViolations(result.violationsByCheck),
  ];
  return sections.map(lines => lines.join('\n')).join('\n\n');
}
