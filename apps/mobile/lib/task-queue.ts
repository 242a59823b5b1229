type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time. A failed task rejects only its own caller. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
