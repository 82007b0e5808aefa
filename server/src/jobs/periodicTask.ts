import type {Logger} from 'pino';

export interface BackgroundTask {
  /** Resolves once the run in progress has ended. */
  stop(): Promise<void>;
}

interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(signal: AbortSignal): Promise<void>;
}

/** Runs `task` now and then `intervalMs` after each run ends. Only the first of consecutive failures is logged. */
export function startPeriodicTask(
  logger: Logger,
  task: PeriodicTask,
): BackgroundTask {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let isFailing = false;
  let currentRun = runTask();

  async function runTask(): Promise<void> {
    try {
      await task.run(controller.signal);
      if (isFailing) {
        logger.info({task: task.name}, 'Periodic task recovered');
      }
      isFailing = false;
    } catch (error) {
      if (!isFailing) {
        logger.error({error, task: task.name}, 'Periodic task failed');
      }
      isFailing = true;
    }
    timer = setTimeout(() => {
      currentRun = runTask();
    }, task.intervalMs);
  }

  return {
    async stop() {
      controller.abort();
      await currentRun;
      clearTimeout(timer);
    },
  };
}
