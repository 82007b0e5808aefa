const MIN_DELAY_MS = 100;
const MIN_INTERVAL_MS = 1000;

export interface RefetchScheduler {
  schedule(): void;
  cancel(): void;
}

/** Coalesces a burst of events. Every `schedule` is followed by a `refetch`, at most one per `MIN_INTERVAL_MS`. */
export function createRefetchScheduler(refetch: () => void): RefetchScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRefetchDue = false;

  function refetchIfDue(): void {
    timer = undefined;
    if (isRefetchDue) {
      isRefetchDue = false;
      timer = setTimeout(refetchIfDue, MIN_INTERVAL_MS);
      refetch();
    }
  }

  return {
    schedule() {
      isRefetchDue = true;
      timer ??= setTimeout(refetchIfDue, MIN_DELAY_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}
