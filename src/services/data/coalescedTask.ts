/**
 * Returns a function that runs `task`, never concurrently. Calls made during a run share one
 * following run, so each caller's promise covers a run that started after its call.
 */
export function createCoalescedTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let latestRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startQueuedRun(): Promise<Result> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= latestRun.then(startQueuedRun, startQueuedRun);
    latestRun = queuedRun;
    return queuedRun;
  };
}
