type Task = () => Promise<unknown>;

/** A clock that advances from one scheduled task to the next, so that history is written in time order. */
export interface SimulatedClock {
  getCurrentTime(): Date;
  scheduleTask(runAt: Date, task: Task): void;
  /** Runs every task due by `endAt`, including those that tasks schedule, then stops at `endAt`. */
  runTasksUntil(endAt: Date): Promise<void>;
}

export function createSimulatedClock(startAt: Date): SimulatedClock {
  const queue: {runAt: Date; task: Task}[] = [];
  let currentTime = startAt;
  return {
    getCurrentTime: () => currentTime,
    scheduleTask(runAt, task) {
      queue.push({runAt, task});
      queue.sort((left, right) => left.runAt.getTime() - right.runAt.getTime());
    },
    async runTasksUntil(endAt) {
      for (
        let entry = queue.shift();
        entry && entry.runAt <= endAt;
        entry = queue.shift()
      ) {
        currentTime = entry.runAt;
        await entry.task();
      }
      currentTime = endAt;
    },
  };
}
