/** Usage: npm run simulate -- [--seed 1] [--operations 2000] [--timeout-minutes 60] */
import {parseArgs} from 'node:util';

import {MINUTE_MS} from '@dueback/domain/time/constants';
import {z} from 'zod';

import {formatResult} from './formatResult';
import {runSimulation} from './runSimulation';

const PROGRESS_INTERVAL = 1000;
const MAX_TIMEOUT_MINUTES = 10_000;

const positiveIntegerSchema = z.coerce.number().int().positive();
const argumentsSchema = z.object({
  seed: positiveIntegerSchema.default(1),
  operations: positiveIntegerSchema.default(2000),
  'timeout-minutes': positiveIntegerSchema.max(MAX_TIMEOUT_MINUTES).default(60),
});

function parseArguments(): z.output<typeof argumentsSchema> {
  const {values} = parseArgs({
    options: {
      seed: {type: 'string'},
      operations: {type: 'string'},
      'timeout-minutes': {type: 'string'},
    },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}

function createStopSignal(timeoutMinutes: number): AbortSignal {
  const controller = new AbortController();
  setTimeout(
    () =>
      controller.abort(
        new Error(`Exceeded --timeout-minutes ${timeoutMinutes}`),
      ),
    timeoutMinutes * MINUTE_MS,
  ).unref();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => controller.abort(new Error(`Received ${signal}`)));
  }
  return controller.signal;
}

async function main(): Promise<void> {
  const {
    seed,
    operations,
    'timeout-minutes': timeoutMinutes,
  } = parseArguments();
  const formatElapsedTime = (): string => `${Math.round(process.uptime())} s`;
  let nextProgressCount = PROGRESS_INTERVAL;
  const result = await runSimulation({
    seed,
    operationCount: operations,
    signal: createStopSignal(timeoutMinutes),
    onProgress(operationCount) {
      if (operationCount >= nextProgressCount) {
        console.log(`${nextProgressCount} operations, ${formatElapsedTime()}`);
        nextProgressCount += PROGRESS_INTERVAL;
      }
    },
  });
  const hasPassed = Object.values(result.violationsByCheck).flat().length === 0;
  console.log(`\n${formatResult(result)}\n`);
  console.log(
    `${hasPassed ? 'PASSED' : 'FAILED'}: seed ${seed}, ${operations} operations, ${formatElapsedTime()}`,
  );
  process.exitCode = hasPassed ? 0 : 1;
}

main().catch(error => {
  console.error(error);
  process.exit(1);
});
