export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in the order of the calls. */
export function createSerialQueue(): SerialQueue {
  let previousTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = previousTask.then(task);
    // The caller receives the rejection; the queue continues.
    previousTask = result.catch(() => undefined);
    return result;
  };
}
