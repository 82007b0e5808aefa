/** Usage: npm run simulate -- [--seed 1] [--operations 2000] [--max-minutes 60] */
import {parseArgs} from 'node:util';

import {MINUTE_MS} from '@dueback/domain/time/constants';
import {z} from 'zod';

import {formatResult} from './formatResult';
import {runSimulation} from './runSimulation';

const OPERATIONS_PER_PROGRESS_LINE = 1000;
/** Keeps a run below the 30 simulated days after which the server prunes unpaid drafts. */
const MAX_OPERATION_COUNT = 500_000;
const MAX_WORKLOAD_MINUTES = 10_000;
/** The time that the drain and the checks may take after `--max-minutes`. */
const COMPLETION_TIMEOUT_MS = 15 * MINUTE_MS;

const positiveIntegerSchema = z.coerce.number().int().positive();
const argumentsSchema = z.object({
  seed: positiveIntegerSchema.default(1),
  operations: positiveIntegerSchema.max(MAX_OPERATION_COUNT).default(2000),
  'max-minutes': positiveIntegerSchema.max(MAX_WORKLOAD_MINUTES).default(60),
});

function parseArguments(): z.output<typeof argumentsSchema> {
  const {values} = parseArgs({
    options: {
      seed: {type: 'string'},
      operations: {type: 'string'},
      'max-minutes': {type: 'string'},
    },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}

function createAbortSignal(timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  setTimeout(
    () => controller.abort(new Error(`No result after ${timeoutMs} ms`)),
    timeoutMs,
  ).unref();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => controller.abort(new Error(`Received ${signal}`)));
  }
  return controller.signal;
}

function formatProgress(operationCount: number): string {
  return `${operationCount} operations, ${Math.round(process.uptime())} s`;
}

async function main(): Promise<void> {
  const {seed, operations, 'max-minutes': maxMinutes} = parseArguments();
  const maxDurationMs = maxMinutes * MINUTE_MS;
  let nextProgressCount = OPERATIONS_PER_PROGRESS_LINE;
  const result = await runSimulation({
    seed,
    operationCount: operations,
    deadlineMs: Date.now() + maxDurationMs,
    signal: createAbortSignal(maxDurationMs + COMPLETION_TIMEOUT_MS),
    onProgress(operationCount) {
      if (operationCount >= nextProgressCount) {
        console.log(formatProgress(nextProgressCount));
        nextProgressCount += OPERATIONS_PER_PROGRESS_LINE;
      }
    },
  });
  const hasPassed = Object.values(result.violationsByCheck).flat().length === 0;
  console.log(`\n${formatResult(result)}\n`);
  console.log(
    `${hasPassed ? 'PASSED' : 'FAILED'}: seed ${seed}, ${formatProgress(result.operationCount)}`,
  );
  process.exitCode = hasPassed ? 0 : 1;
}

main().catch(error => {
  console.error(error);
  process.exit(1);
});
