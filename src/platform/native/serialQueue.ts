/** Returns a function that starts each task after the previous one settles. */
export function createSerialQueue() {
  let previousTask: Promise<void> = Promise.resolve();

  return function enqueueTask(task: () => Promise<void>): Promise<void> {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
}
