/** Returns a function that starts each task after the previous one settles. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
